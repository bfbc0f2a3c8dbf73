import { FORMAT_VERSION } from '@/features/backup/format';

import type { Database } from './database';

const TABLES = `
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
    correct INTEGER,
    ms INTEGER NOT NULL,
    at INTEGER NOT NULL,
    mode TEXT NOT NULL,
    utcOffset REAL,
    options TEXT,
    direction TEXT,
    gaveUp INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE confusions (pairKey TEXT PRIMARY KEY, count INTEGER NOT NULL) STRICT;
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
  CREATE TABLE traces (iso2 TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
`;

/** Gives a database without tables those of the current format. Call it inside a transaction. */
export async function createTables(db: Database): Promise<void> {
  await db.execAsync(TABLES);
  await db.execAsync(`PRAGMA user_version = ${FORMAT_VERSION}`);
}
