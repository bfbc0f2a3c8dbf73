import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme/tokens';

/** The width of a screen's content, known before layout so that flags never jump. */
export function useColumnWidth(widest: number = size.column): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(widest, width - left - right - 2 * space.lg);
}
