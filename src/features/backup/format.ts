import * as v from 'valibot';

import { AwardSchema } from '@/features/awards/award';
import {
  type AnswerLog,
  CardSchema,
  ConfusionSchema,
  type Course,
  CourseDocumentsSchema,
  TraceSchema,
} from '@/features/course';
import { type DailyAttempt, DailyAttemptSchema } from '@/features/daily/attempt';
import { type Settings, SettingsSchema } from '@/features/settings/settings';
import {
  OldAwardSchema,
  OldCardSchema,
  OldConfusionSchema,
  OldDocumentsSchema,
} from '@/features/upgrade/format1';
import { Count } from '@/lib/schemas';

export const BACKUP_APP = 'flag-learning';
/** Of backups and of the database alike. */
export const FORMAT_VERSION = 2;

/** A second record with the same key would silently replace the first. */
function listKeyedBy<Item extends v.GenericSchema>(key: keyof v.InferOutput<Item> & string, item: Item) {
  return v.pipe(
    v.array(item),
    v.check(
      (items) => new Set(items.map((each) => each[key])).size === items.length,
      `Two records have the same ${key}`,
    ),
  );
}

/** The answers are checked apart, in batches. */
export const BackupSchema = v.object({
  exportedAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((text) => !Number.isNaN(Date.parse(text)), 'No such time'),
  ),
  /** How many records each list holds. */
  records: v.object({
    cards: Count,
    traces: Count,
    confusions: Count,
    awards: Count,
    dailyAttempts: Count,
    answers: Count,
  }),
  settings: SettingsSchema,
  ...CourseDocumentsSchema.entries,
  cards: listKeyedBy('iso2', CardSchema),
  traces: listKeyedBy('iso2', TraceSchema),
  confusions: listKeyedBy('pairKey', ConfusionSchema),
  awards: listKeyedBy('id', AwardSchema),
  dailyAttempts: listKeyedBy('date', DailyAttemptSchema),
  answers: v.custom<unknown[]>(Array.isArray, 'Not a list'),
});

export const OldBackupSchema = v.object({
  ...v.pick(BackupSchema, ['exportedAt', 'settings', 'dailyAttempts', 'answers']).entries,
  ...OldDocumentsSchema.entries,
  cards: listKeyedBy('iso2', OldCardSchema),
  confusions: listKeyedBy('pairKey', OldConfusionSchema),
  awards: listKeyedBy('id', OldAwardSchema),
});

/** What a file holds, in the current format. */
export interface Backup {
  exportedAt: string;
  course: Course;
  settings: Settings;
  dailyAttempts: DailyAttempt[];
  answers: AnswerLog[];
}
