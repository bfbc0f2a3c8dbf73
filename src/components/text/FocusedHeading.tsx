import { type ComponentProps, type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { moveFocusTo } from './moveFocusTo';
import { SpokenView } from './SpokenView';

interface FocusedHeadingProps extends ComponentProps<typeof View> {
  /** Spoken in place of the children. */
  label: string;
}

/** A heading that takes the screen reader's and the keyboard's focus when it appears. */
export function FocusedHeading({ label, ...rest }: FocusedHeadingProps): ReactNode {
  const heading = useRef<ComponentRef<typeof View>>(null);
  useEffect(() => {
    if (heading.current) return moveFocusTo(heading.current);
  }, []);
  return <SpokenView ref={heading} role="heading" aria-level={1} aria-label={label} {...rest} />;
}
