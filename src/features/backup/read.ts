import * as v from 'valibot';

import { AnswerSchema } from '@/features/course';
import { OldAnswerSchema } from '@/features/upgrade/format1';
import { upgrade } from '@/features/upgrade/upgrade';

import { type Backup, BACKUP_APP, BackupSchema, FORMAT_VERSION, OldBackupSchema } from './format';
import { documentsOf, keyed } from './lists';
import { splitLog, type TextFile } from './parse';

const BATCH = 5000;
const SIGNATURE = new RegExp(`"app"\\s*:\\s*"${BACKUP_APP}"`);

type Pause = (share: number) => Promise<void>;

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

async function checkLog<Row>(
  schema: v.GenericSchema<unknown, Row>,
  unchecked: unknown[],
  onProgress: Pause,
): Promise<Row[] | Refusal> {
  const answers: Row[] = [];
  for (let index = 0; index < unchecked.length; index++) {
    if (index % BATCH === 0) await onProgress(index / unchecked.length);
    const answer = v.safeParse(schema, unchecked[index]);
    if (!answer.success) return invalid(answer.issues[0], ['answers', index]);
    answers.push(answer.output);
  }
  return answers;
}

async function readCurrent(json: unknown, earlier: unknown[], onProgress: Pause): Promise<Backup | Refusal> {
  const body = v.safeParse(BackupSchema, json, { abortEarly: true });
  if (!body.success) return invalid(body.issues[0]);
  const { output } = body;
  const { exportedAt, records, settings, dailyAttempts } = output;
  const unchecked = earlier.concat(output.answers);
  const answers =
    miscounted(records, { ...output, answers: unchecked }) ??
    (await checkLog(AnswerSchema, unchecked, onProgress));
  if ('reason' in answers) return answers;
  return {
    exportedAt,
    course: { ...documentsOf(output), ...keyed(output) },
    settings,
    dailyAttempts,
    answers,
  };
}

async function readFormat1(json: unknown, earlier: unknown[], onProgress: Pause): Promise<Backup | Refusal> {
  const body = v.safeParse(OldBackupSchema, json, { abortEarly: true });
  if (!body.success) return invalid(body.issues[0]);
  const { exportedAt, settings, dailyAttempts, ...old } = body.output;
  const answers = await checkLog(OldAnswerSchema, earlier.concat(old.answers), (share) =>
    onProgress(share / 4),
  );
  if ('reason' in answers) return answers;
  const upgraded = await upgrade({ ...old, answers }, (share) => onProgress((1 + 3 * share) / 4));
  return { exportedAt, settings, dailyAttempts, ...upgraded };
}

/** Checks a whole file, and upgrades one of format 1. `onProgress` is awaited between batches, so that the caller can let the screen draw. */
export async function readBackup(file: TextFile, onProgress: Pause): Promise<Backup | Refusal> {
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
  const read = head.output.version === 1 ? readFormat1 : readCurrent;
  return read(json, earlier, (share) => onProgress((1 + share) / 2));
}
