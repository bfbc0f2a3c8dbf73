import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

import { size } from '@/theme/tokens';

/** The least that a result's headline and figures take up above its list. */
const ABOVE = 350;

/** The rows of a result: at first only those that can be in sight, and the rest once they are drawn in the background. */
export function useInSightFirst<Row>(rows: Row[]): Row[] {
  const { height } = useWindowDimensions();
  return rows.slice(0, useDeferredValue(Infinity, Math.max(0, Math.ceil((height - ABOVE) / size.row))));
}
