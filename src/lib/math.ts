export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The first item with the highest score. */
export function maxBy<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  let best: T | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const itemScore = score(item);
    if (best === undefined || itemScore > bestScore) {
      best = item;
      bestScore = itemScore;
    }
  }
  return best;
}

export const sigmoid = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));
