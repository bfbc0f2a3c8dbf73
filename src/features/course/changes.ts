import type { Award } from '@/features/awards/award';

import type { CardState } from './card/card';
import type { ConfusionCount } from './card/confusion';
import { type Course, type CourseDocuments, CourseDocumentsSchema } from './course';
import type { AnswerLog } from './learner/log';
import type { Trace } from './learner/trace';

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

/** What an event changed. */
export interface CourseRecords {
  cards: CardState[];
  traces: Trace[];
  answers: AnswerLog[];
  confusions: ConfusionCount[];
  /** Keys of the confusions to delete. All else is an upsert. */
  mendedPairs: string[];
  awards: Award[];
  documents: Partial<CourseDocuments>;
}

const DOCUMENTS = Object.keys(CourseDocumentsSchema.entries) as (keyof CourseDocuments)[];

/** Rules never edit in place, so whatever is a new object is what must be stored. */
export function changedRecords(before: Course, after: Course, log?: AnswerLog): CourseRecords {
  const changed = DOCUMENTS.filter((name) => after[name] !== before[name]);
  return {
    cards: changedValues(before.cards, after.cards),
    traces: changedValues(before.traces, after.traces),
    answers: log ? [log] : [],
    confusions: changedValues(before.confusions, after.confusions),
    mendedPairs: removedKeys(before.confusions, after.confusions),
    awards:
      before.awards === after.awards
        ? []
        : after.awards.filter((award, index) => award !== before.awards[index]),
    documents: Object.fromEntries(changed.map((name) => [name, after[name]])),
  };
}
