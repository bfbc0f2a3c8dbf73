import * as v from 'valibot';

import { type Loss, LOST_DOCUMENTS } from '@/features/backup/losses';
import { CourseDocumentsSchema } from '@/features/course';
import { SettingsSchema } from '@/features/settings/settings';

import { type Database, upsert } from '../database';
import { describeIssue, fromJson, mend } from '../mend';
import { readRows } from '../readable';

export const DocumentsSchema = v.object({ ...CourseDocumentsSchema.entries, settings: SettingsSchema });

/** The records of which there is only one. Each is missing until it is first written. */
type Documents = Partial<v.InferOutput<typeof DocumentsSchema>>;

export function saveDocuments(db: Database, documents: Documents): Promise<void> {
  const rows = Object.entries(documents).flatMap(([name, body]) =>
    body === undefined ? [] : [{ name, body: JSON.stringify(body) }],
  );
  return upsert(db, 'documents', rows);
}

/** A bad field is taken from `defaults`, and a document that is lost whole is left out. */
export async function readDocuments<Entries extends v.ObjectEntries>(
  db: Database,
  { entries }: { entries: Entries },
  defaults: Record<keyof Entries, unknown>,
  losses: Loss[],
): Promise<{ [Name in keyof Entries]?: v.InferOutput<Entries[Name]> }> {
  const bodies = new Map<unknown, unknown>();
  let gap: string | undefined;
  await readRows(
    db,
    'documents',
    (rows) => {
      for (const { name, body } of rows) {
        if (String(name) in entries) bodies.set(name, body);
        else gap = `documents: unknown name ${name}`;
      }
    },
    (_, detail) => (gap = detail),
  );

  const documents: Record<string, unknown> = {};
  for (const [name, schema] of Object.entries(entries)) {
    const of = LOST_DOCUMENTS.find((kind) => kind === name) ?? 'progress';
    if (!bodies.has(name)) {
      if (gap) losses.push({ of, count: 1, detail: gap });
      continue;
    }
    const value = fromJson(bodies.get(name));
    const checked = v.safeParse(schema, value);
    if (!checked.success) losses.push({ of, count: 1, detail: describeIssue(name, checked.issues) });
    const document = checked.success ? checked.output : mend(schema, value, defaults[name]);
    if (document !== undefined) documents[name] = document;
  }
  return documents;
}
