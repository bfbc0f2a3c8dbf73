import { type CourseRecords, type CourseState, emptyCourse } from '@/features/course';
import type { Settings } from '@/features/settings/settings';

import type { Database } from './database';
import { appendAnswers } from './repositories/answers';
import { readAwards, saveAwards } from './repositories/awards';
import { readCards, saveCards } from './repositories/cards';
import { deleteConfusions, readConfusions, saveConfusions } from './repositories/confusions';
import { readDocuments, saveDocuments } from './repositories/documents';

/** Call it inside a transaction. */
export async function saveCourseRecords(db: Database, records: CourseRecords): Promise<void> {
  const { answers, cards, confusions, mendedPairs, awards, ...documents } = records;
  await appendAnswers(db, answers);
  await saveCards(db, cards);
  await saveConfusions(db, confusions);
  if (mendedPairs) await deleteConfusions(db, mendedPairs);
  await saveAwards(db, awards);
  await saveDocuments(db, documents);
}

/** Everything the course needs, which leaves out the answer log, and the settings that are stored beside it. */
export async function readCourse(db: Database): Promise<{ course: CourseState; settings?: Settings }> {
  const [cards, confusions, awards, { settings, ...documents }] = await Promise.all([
    readCards(db),
    readConfusions(db),
    readAwards(db),
    readDocuments(db),
  ]);
  const course = {
    ...emptyCourse(),
    ...documents,
    cards: Object.fromEntries(cards.map((card) => [card.iso2, card])),
    confusions: Object.fromEntries(confusions.map((confusion) => [confusion.pairKey, confusion])),
    awards,
  };
  return { course, settings };
}
