import type { Award } from '@/features/awards/award';
import type { ProfileScores } from '@/features/profile/scores';

import type { CardState } from './card/card';
import type { ConfusionCount } from './card/confusion';
import type { Course, Progress } from './course';
import type { AnswerLog } from './learner/log';
import type { CourseParams } from './params/params';

/** What an event changed. Each is an upsert. */
export interface CourseRecords {
  cards: CardState[];
  answers: AnswerLog[];
  confusions: ConfusionCount[];
  /** Keys of the confusions to delete. */
  mendedPairs?: string[];
  awards: Award[];
  params?: CourseParams;
  profile?: ProfileScores;
  progress?: Progress;
}

function changedValues<T>(before: Record<string, T>, after: Record<string, T>): T[] {
  const changed: T[] = [];
  if (before === after) return changed;
  for (const key in after) {
    if (after[key] !== before[key]) changed.push(after[key] as T);
  }
  return changed;
}

function removedKeys(before: object, after: object): string[] {
  return before === after ? [] : Object.keys(before).filter((key) => !(key in after));
}

/** Rules never edit in place, so whatever is a new object is what must be stored. */
export function changedRecords(before: Course, after: Course, log?: AnswerLog): CourseRecords {
  const mendedPairs = removedKeys(before.confusions, after.confusions);
  return {
    cards: changedValues(before.cards, after.cards),
    answers: log ? [log] : [],
    confusions: changedValues(before.confusions, after.confusions),
    awards:
      before.awards === after.awards
        ? []
        : after.awards.filter((award, index) => award !== before.awards[index]),
    ...(mendedPairs.length > 0 && { mendedPairs }),
    ...(after.params !== before.params && { params: after.params }),
    ...(after.profile !== before.profile && after.profile && { profile: after.profile }),
    ...(after.progress !== before.progress && { progress: after.progress }),
  };
}
