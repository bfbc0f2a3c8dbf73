import { useWindowDimensions } from 'react-native';

import { useColumnWidth } from '@/components/layout/useColumnWidth';
import { size, space } from '@/theme/tokens';

/** Of the window's height. It leaves a small phone room for the field and the first rows. */
const WIDEST_SHARE = 0.38;

export function useBoardWidth(): number {
  const { height } = useWindowDimensions();
  return Math.min(useColumnWidth(size.studyColumn) - 2 * space.md, WIDEST_SHARE * height);
}
