import { documentsOf, keyed, listsOf } from '@/features/backup/lists';
import type { Loss } from '@/features/backup/losses';
import { type Course, type CourseRecords, type CourseState, emptyCourse } from '@/features/course';
import { defaultSettings, type Settings } from '@/features/settings/settings';

import type { Database } from './database';
import { appendAnswers } from './repositories/answers';
import { readAwards, saveAwards } from './repositories/awards';
import { readCards, saveCards } from './repositories/cards';
import { deleteConfusions, readConfusions, saveConfusions } from './repositories/confusions';
import { DocumentsSchema, readDocuments, saveDocuments } from './repositories/documents';
import { readTraces, saveTraces } from './repositories/traces';

/** Call it inside a transaction. */
export async function saveCourseRecords(db: Database, records: CourseRecords): Promise<void> {
  const { answers, cards, traces, confusions, mendedPairs, awards, documents } = records;
  await appendAnswers(db, answers);
  await saveCards(db, cards);
  await saveTraces(db, traces);
  await saveConfusions(db, confusions);
  if (mendedPairs.length > 0) await deleteConfusions(db, mendedPairs);
  await saveAwards(db, awards);
  await saveDocuments(db, documents);
}

/** The whole of a course, into empty tables. Call it inside a transaction. */
export function saveCourse(db: Database, course: Course): Promise<void> {
  return saveCourseRecords(db, {
    ...listsOf(course),
    documents: documentsOf(course),
    answers: [],
    mendedPairs: [],
  });
}

/**
 * All that can be read of the course, which leaves out the answer log, and the settings that are stored beside it.
 * It rejects if a read merely fails, and if damage leaves nothing.
 */
export async function readCourse(
  db: Database,
  fallbackSettings: Settings = defaultSettings([]),
): Promise<{ course: CourseState; settings?: Settings; losses: Loss[] }> {
  const losses: Loss[] = [];
  const empty = emptyCourse();
  const [cards, traces, confusions, awards, { settings, ...documents }] = await Promise.all([
    readCards(db, losses),
    readTraces(db, losses),
    readConfusions(db, losses),
    readAwards(db, losses),
    readDocuments(db, DocumentsSchema, { ...empty, settings: fallbackSettings }, losses),
  ]);
  const course = { ...empty, ...documents, ...keyed({ cards, traces, confusions, awards }) };
  if (!losses[0]) return { course, settings, losses };
  if (cards.length + awards.length + Object.keys(documents).length === 0) throw new Error(losses[0].detail);
  // Whoever has met a flag is past onboarding, whatever was lost.
  const onboarded = course.preferences.onboarded || cards.length > 0;
  return { course: { ...course, preferences: { ...course.preferences, onboarded } }, settings, losses };
}
