import type { Iso2 } from '@/countries/types';

import type { Study, Studying } from '../study';

export interface Lesson extends Study {
  mode: 'lesson';
  /** Flags that the learner has asked to learn. They come first, whatever else waits. */
  demanded: Iso2[];
  /** Confused pairs that still get their side-by-side question. */
  pairs: string[];
  /** Flags that this lesson has added to the course, and how many of them it introduced. */
  started: Iso2[];
  introductions: number;
  /** False in the first lesson after Skip, when nothing says what the learner knows. */
  asksUntaught: boolean;
}

export type InLesson = Studying<Lesson>;
export const MAX_INTRODUCTIONS = 7;
