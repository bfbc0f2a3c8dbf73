export const LOST_RECORDS = [
  'cards',
  'cardParts',
  'answers',
  'confusions',
  'awards',
  'dailyAttempts',
] as const;
export const LOST_DOCUMENTS = ['progress', 'params', 'profile', 'settings'] as const;

/** Something stored that could not be read. */
export interface Loss {
  of: (typeof LOST_RECORDS)[number] | (typeof LOST_DOCUMENTS)[number];
  /** Null where damage hides how many records there were. */
  count: number | null;
  /** Technical, and in English. */
  detail: string;
}

/** How many records the losses add up to, if that is known. */
export function countLost(losses: Loss[]): number | null {
  return losses.reduce<number | null>(
    (sum, { count }) => (sum === null || count === null ? null : sum + count),
    0,
  );
}
