import * as v from 'valibot';

import { isoDate, localDay, type Moment } from '@/lib/calendar';

import { type Backup, BACKUP_APP, BackupSchema, FORMAT_VERSION } from './format';
import { documentsOf, listsOf } from './lists';

type BackupSource = Omit<Backup, 'exportedAt'> & { at: number };

const RECORDS_PER_PIECE = 10_000;

function piecesOf(value: unknown): string[] {
  if (!Array.isArray(value) || value.length === 0) return [JSON.stringify(value)];
  const pieces: string[] = [];
  for (let from = 0; from < value.length; from += RECORDS_PER_PIECE) {
    const lines = value.slice(from, from + RECORDS_PER_PIECE).map((record) => JSON.stringify(record));
    pieces.push(`${from === 0 ? '[' : ','}\n${lines.join(',\n')}`);
  }
  pieces[pieces.length - 1] += '\n]';
  return pieces;
}

/**
 * The backup file: JSON with a record on each line, so that it is small and an editor can still open it. It comes in
 * pieces, since a long log would not fit in one string.
 */
export function backupPieces({ course, settings, dailyAttempts, answers, at }: BackupSource): string[] {
  const lists = { ...listsOf(course), dailyAttempts, answers };
  // The schema gives each field its place, so that the same records always make the same file.
  const { output } = v.safeParse(BackupSchema, {
    exportedAt: new Date(at).toISOString(),
    records: Object.fromEntries(Object.entries(lists).map(([name, list]) => [name, list.length])),
    settings,
    ...documentsOf(course),
    ...lists,
  });
  const fields = Object.entries({ app: BACKUP_APP, version: FORMAT_VERSION, ...(output as object) });
  const pieces = fields.flatMap(([name, value], index) => {
    const [first, ...others] = piecesOf(value);
    return [`${index === 0 ? '{' : ','}\n"${name}": ${first}`, ...others];
  });
  return [...pieces, '\n}\n'];
}

export function backupText(source: BackupSource): string {
  return backupPieces(source).join('');
}

export function backupName(now: Moment): string {
  return `${BACKUP_APP}-${isoDate(localDay(now))}.json`;
}
