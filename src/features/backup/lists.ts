// Storage and backups hold as lists what the course holds by key.
import {
  type Course,
  type CourseDocuments,
  CourseDocumentsSchema,
  type CourseRecords,
} from '@/features/course';

type ListName = 'cards' | 'traces' | 'confusions' | 'awards';

function inKeyOrder<T>(records: Record<string, T>): T[] {
  return Object.keys(records)
    .sort()
    .map((key) => records[key] as T);
}

function byKey<T>(records: T[], keyOf: (record: T) => string): Record<string, T> {
  const entries = records.map((record) => [keyOf(record), record] as const);
  return Object.fromEntries(entries.sort(([one], [other]) => (one < other ? -1 : 1)));
}

export function listsOf({ cards, traces, confusions, awards }: Course): Pick<CourseRecords, ListName> {
  return { cards: inKeyOrder(cards), traces: inKeyOrder(traces), confusions: inKeyOrder(confusions), awards };
}

export function keyed({
  cards,
  traces,
  confusions,
  awards,
}: Pick<CourseRecords, ListName>): Pick<Course, ListName> {
  return {
    cards: byKey(cards, ({ iso2 }) => iso2),
    traces: byKey(traces, ({ iso2 }) => iso2),
    confusions: byKey(confusions, ({ pairKey }) => pairKey),
    awards,
  };
}

export function documentsOf(course: CourseDocuments): CourseDocuments {
  const names = Object.keys(CourseDocumentsSchema.entries) as (keyof CourseDocuments)[];
  return Object.fromEntries(names.map((name) => [name, course[name]])) as CourseDocuments;
}
