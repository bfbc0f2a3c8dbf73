import * as v from 'valibot';

import { ParamsSchema, ProgressSchema } from '@/features/course';
import { ProfileSchema } from '@/features/profile/scores';
import { SettingsSchema } from '@/features/settings/settings';

import { type Database, upsert } from '../database';

const DocumentsSchema = v.partial(
  v.object({
    params: ParamsSchema,
    profile: ProfileSchema,
    progress: ProgressSchema,
    settings: SettingsSchema,
  }),
);

/** The records of which there is only one. Each is missing until it is first written. */
type Documents = v.InferOutput<typeof DocumentsSchema>;

export function saveDocuments(db: Database, documents: Documents): Promise<void> {
  const rows = Object.entries(documents).flatMap(([name, body]) =>
    body ? [{ name, body: JSON.stringify(body) }] : [],
  );
  return upsert(db, 'documents', rows);
}

export async function readDocuments(db: Database): Promise<Documents> {
  const rows = await db.getAllAsync<{ name: string; body: string }>('SELECT * FROM documents', []);
  return v.parse(DocumentsSchema, Object.fromEntries(rows.map(({ name, body }) => [name, JSON.parse(body)])));
}
