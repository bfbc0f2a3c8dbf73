import { AccessibilityInfo, type HostInstance } from 'react-native';

/** The request leaves at once, but new views are mounted only when the current task ends, so it waits a frame. */
export function moveFocusTo(view: HostInstance): () => void {
  const frame = requestAnimationFrame(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'));
  return () => cancelAnimationFrame(frame);
}
