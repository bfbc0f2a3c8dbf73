import type { Database } from './database';

/** Migration n takes the format from version n - 1 to n. A released one is never edited. */
const MIGRATIONS = [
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
];

export async function migrate(db: Database): Promise<void> {
  const [row] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const stored = row?.user_version ?? 0;
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index >= stored)
      await db.withTransactionAsync(() => db.execAsync(`${sql} PRAGMA user_version = ${index + 1};`));
  }
}
