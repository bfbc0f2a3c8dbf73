import { type ComponentProps, type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from './Text';

/**
 * Text that a screen reader speaks whenever it changes, and with `role="alert"` also when it appears.
 * Phones are told outright: iOS has no live regions, and neither phone speaks an alert by itself.
 */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const alert = props.role === 'alert';
  const known = useRef(alert ? null : props.children);
  useEffect(() => {
    if (known.current !== props.children) AccessibilityInfo.announceForAccessibility(props.children);
    known.current = props.children;
  }, [props.children]);
  return <Text aria-live={Platform.OS === 'web' && !alert ? 'polite' : undefined} {...props} />;
}
