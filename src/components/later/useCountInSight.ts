import { useWindowDimensions } from 'react-native';

/** Least heights, so that too many things are drawn rather than too few. */
export interface Room {
  /** What the rest of the screen takes, above the things and below them. */
  taken: number;
  each: number;
}

/** The most things that can be in sight before any scrolling. */
export function useCountInSight({ taken, each }: Room): number {
  return Math.max(0, Math.ceil((useWindowDimensions().height - taken) / each));
}
