import type { Language } from '@/countries/types';

import { type Database, readNumber } from './database';

/** Migration n takes the format from version n - 1 to n. A released one is never edited. */
export const MIGRATIONS = [
  `
  CREATE TABLE cards (
    iso2 TEXT PRIMARY KEY,
    stage TEXT NOT NULL,
    stability REAL NOT NULL,
    difficulty REAL NOT NULL,
    dueAt REAL NOT NULL,
    reps INTEGER NOT NULL,
    lapses INTEGER NOT NULL,
    lastCorrectStreak INTEGER NOT NULL,
    level TEXT NOT NULL,
    counters TEXT NOT NULL
  ) STRICT;
  CREATE TABLE answers (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    iso2 TEXT NOT NULL,
    shownAs TEXT NOT NULL,
    chosenIso2 TEXT,
    correct INTEGER NOT NULL,
    ms INTEGER NOT NULL,
    at INTEGER NOT NULL,
    mode TEXT NOT NULL
  ) STRICT;
  CREATE TABLE confusions (pairKey TEXT PRIMARY KEY, count INTEGER NOT NULL, counters TEXT NOT NULL) STRICT;
  CREATE TABLE awards (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    earnedAt INTEGER NOT NULL,
    subject TEXT NOT NULL
  ) STRICT;
  CREATE TABLE dailyAttempts (
    date TEXT PRIMARY KEY,
    iso2 TEXT NOT NULL,
    guesses TEXT NOT NULL,
    solved INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE documents (name TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
  `,
  `
  CREATE TABLE traces (iso2 TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
  ALTER TABLE answers RENAME TO earlierAnswers;
  CREATE TABLE answers (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    iso2 TEXT NOT NULL,
    shownAs TEXT NOT NULL,
    chosenIso2 TEXT,
    correct INTEGER,
    ms INTEGER NOT NULL,
    at INTEGER NOT NULL,
    mode TEXT NOT NULL,
    utcOffset REAL,
    options TEXT,
    direction TEXT,
    gaveUp INTEGER NOT NULL
  ) STRICT;
  INSERT INTO answers SELECT *, NULL, NULL, NULL, 0 FROM earlierAnswers;
  DROP TABLE earlierAnswers;
  `,
];

export class NewerDatabaseError extends Error {
  /** The one chosen in that database, where it can be read. */
  language?: Language;
}

/** Brings the database up to date, a transaction per migration. One from a newer release is only read. */
export async function migrate(db: Database, migrations: string[] = MIGRATIONS): Promise<void> {
  const stored = await readNumber(db, 'PRAGMA user_version');
  if (stored > migrations.length) {
    throw new NewerDatabaseError(
      `The database has format ${stored}; this release knows ${migrations.length}.`,
    );
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < stored) continue;
    await db.withTransactionAsync(async () => {
      await db.execAsync(sql);
      await db.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
