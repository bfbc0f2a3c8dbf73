import * as v from 'valibot';

import { type AnswerLog, AnswerSchema } from '@/features/course';

import { type Backup, BACKUP_APP, FORMAT_VERSION, BackupSchema } from './format';
import { splitLog, type TextFile } from './parse';

const BATCH = 5000;
const SIGNATURE = new RegExp(`"app"\\s*:\\s*"${BACKUP_APP}"`);

/** Why a file was turned down. `detail` is technical, and in English. */
export interface Refusal {
  reason: 'empty' | 'foreign' | 'encoding' | 'broken' | 'newer' | 'invalid' | 'short';
  /** The number of records that a short file lacks. */
  missing?: number;
  detail?: string;
}

function invalid(issue: v.BaseIssue<unknown>, within: (string | number)[] = []): Refusal {
  const path = [...within, ...(issue.path ?? []).map(({ key }) => key)].join('.');
  return { reason: 'invalid', detail: `${path}: ${issue.message}` };
}

function notJson(text: string, error: unknown): Refusal {
  if (SIGNATURE.test(text)) return { reason: 'broken', detail: String(error) };
  // Read as UTF-8, a UTF-16 file has a zero beside each letter.
  return { reason: text.includes([...BACKUP_APP].join('\0')) ? 'encoding' : 'foreign' };
}

/** Holds the lists against the counts in the file's header. */
function miscounted(counts: Record<string, number>, lists: Record<string, unknown>): Refusal | null {
  const wrong = Object.entries(counts).flatMap(([name, count]) => {
    const list = lists[name];
    return Array.isArray(list) && list.length !== count ? [{ name, count, found: list.length }] : [];
  });
  if (wrong.length === 0) return null;
  const detail = wrong.map(({ name, count, found }) => `${name}: ${found} records, not ${count}`).join('; ');
  const missing = wrong.reduce((sum, { count, found }) => sum + Math.max(0, count - found), 0);
  return missing > 0 ? { reason: 'short', missing, detail } : { reason: 'invalid', detail };
}

/** Checks a whole file. `onProgress` is awaited between batches, so that the caller can let the screen draw. */
export async function readBackup(
  file: TextFile,
  onProgress: (share: number) => Promise<void>,
): Promise<Backup | Refusal> {
  const { earlier, rest: text } = await splitLog(file, (share) => onProgress(share / 2));
  if (text === '') return { reason: 'empty' };
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    return notJson(text, error);
  }

  if (!v.is(v.object({ app: v.literal(BACKUP_APP) }), json)) return { reason: 'foreign' };
  const head = v.safeParse(v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) }), json);
  if (!head.success) return invalid(head.issues[0]);
  if (head.output.version > FORMAT_VERSION) return { reason: 'newer' };
  const body = v.safeParse(BackupSchema, json, { abortEarly: true });
  if (!body.success) return invalid(body.issues[0]);

  const unchecked = earlier.concat(body.output.answers);
  const refusal = miscounted(body.output.records, { ...body.output, answers: unchecked });
  if (refusal) return refusal;
  const answers: AnswerLog[] = [];
  for (let index = 0; index < unchecked.length; index++) {
    if (index % BATCH === 0) await onProgress((1 + index / unchecked.length) / 2);
    const answer = v.safeParse(AnswerSchema, unchecked[index]);
    if (!answer.success) return invalid(answer.issues[0], ['answers', index]);
    answers.push(answer.output);
  }
  return { ...body.output, answers };
}
