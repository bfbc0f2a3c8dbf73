import { AccessibilityInfo, type HostInstance } from 'react-native';

export function moveFocusTo(view: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
