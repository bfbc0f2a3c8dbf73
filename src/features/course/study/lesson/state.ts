import type { Iso2 } from '@/countries/types';

import type { Study, Studying } from '../study';

interface Lesson extends Study {
  mode: 'lesson';
  /** Flags that were missed and have not been asked again. */
  retries: Iso2[];
  /** Confused pairs that still get their side-by-side question. */
  pairs: string[];
  /** Flags that this lesson has added to the course. */
  started: Iso2[];
}

export type InLesson = Studying<Lesson>;
