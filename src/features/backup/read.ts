import * as v from 'valibot';

import { type AnswerLog, AnswerSchema } from '@/features/course';

import { type Backup, BACKUP_APP, FORMAT_VERSION, BackupSchema, MAX_BACKUP_MB } from './format';

const BATCH = 5000;
const SIGNATURE = new RegExp(`"app"\\s*:\\s*"${BACKUP_APP}"`);

/** Why a file was turned down. `detail` is technical, and in English. */
export interface Refusal {
  reason: 'tooLarge' | 'empty' | 'foreign' | 'encoding' | 'broken' | 'newer' | 'invalid';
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

/** Checks a whole file. `onProgress` is awaited between batches, so that the caller can let the screen draw. */
export async function readBackup(
  file: { size: number; text: () => Promise<string> },
  onProgress: (share: number) => Promise<void>,
): Promise<Backup | Refusal> {
  if (file.size > MAX_BACKUP_MB * 2 ** 20) return { reason: 'tooLarge' };
  // To `trim`, a byte-order mark is white space.
  const text = (await file.text()).trim();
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

  const unchecked = body.output.answers;
  const answers: AnswerLog[] = [];
  for (let index = 0; index < unchecked.length; index++) {
    if (index % BATCH === 0) await onProgress(index / unchecked.length);
    const answer = v.safeParse(AnswerSchema, unchecked[index]);
    if (!answer.success) return invalid(answer.issues[0], ['answers', index]);
    answers.push(answer.output);
  }
  return { ...body.output, answers };
}
