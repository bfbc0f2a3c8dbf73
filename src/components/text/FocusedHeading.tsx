import { type ComponentProps, type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { moveFocusTo } from './moveFocusTo';

interface FocusedHeadingProps extends ComponentProps<typeof View> {
  /** Spoken in place of the children. */
  label: string;
}

/** A heading that takes the screen reader's and the keyboard's focus when it appears. */
export function FocusedHeading({ label, ...rest }: FocusedHeadingProps): ReactNode {
  const heading = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (heading.current) moveFocusTo(heading.current);
  }, []);
  return <View ref={heading} accessible role="heading" aria-level={1} aria-label={label} {...rest} />;
}
