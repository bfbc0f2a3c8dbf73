export const ACHIEVEMENTS = [
  /** Finish a lesson. */
  'firstLesson',
  /** Finish a lesson of ten questions or more without a miss. */
  'perfectLesson',
  /** Answer 25, 100 and all 195 different flags right. */
  'learned25',
  'learned100',
  'learnedAll',
  /** Master one flag, 50, and all 195. */
  'firstMastered',
  'mastered50',
  'masteredAll',
  /** Master a flag on each continent. */
  'everyContinent',
  /** Learn on 7 and on 30 days running. */
  'streak7',
  'streak30',
  /** Bring a mixed-up pair's count back to zero. */
  'pairMended',
  /** Master a flag that was forgotten three times. */
  'nemesisBeaten',
] as const;
export type Achievement = (typeof ACHIEVEMENTS)[number];
