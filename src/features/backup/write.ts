import type { AnswerLog, CourseState } from '@/features/course';
import type { DailyAttempt } from '@/features/daily/attempt';
import type { Settings } from '@/features/settings/settings';
import { isoDate, localDay, type Moment } from '@/lib/calendar';

import { BACKUP_APP, FORMAT_VERSION } from './format';

interface BackupSource {
  course: CourseState;
  settings: Settings;
  dailyAttempts: DailyAttempt[];
  answers: AnswerLog[];
  at: number;
}

function asLines(value: unknown): string {
  if (!Array.isArray(value) || value.length === 0) return JSON.stringify(value);
  return `[\n${value.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
}

/** The backup file: JSON with a record on each line, so that it is small and an editor can still open it. */
export function backupText({ course, settings, dailyAttempts, answers, at }: BackupSource): string {
  const fields = Object.entries({
    app: BACKUP_APP,
    version: FORMAT_VERSION,
    exportedAt: new Date(at).toISOString(),
    settings,
    params: course.params,
    profile: course.profile,
    progress: course.progress,
    cards: Object.values(course.cards),
    confusions: Object.values(course.confusions),
    awards: course.awards,
    dailyAttempts,
    answers,
  });
  return `{\n${fields.map(([name, value]) => `"${name}": ${asLines(value)}`).join(',\n')}\n}\n`;
}

export function backupName(now: Moment): string {
  return `${BACKUP_APP}-${isoDate(localDay(now))}.json`;
}
