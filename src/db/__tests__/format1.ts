// Format 1 files for tests, made from the fixtures that its release wrote.
import { copyFileSync, readFileSync } from 'node:fs';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

export const fixturePath = (version: number, extension: string) =>
  `src/db/__tests__/fixtures/format-${version}.${extension}`;
export const format1Text = () => readFileSync(fixturePath(1, 'json'), 'utf8');

/** The fixture's log, after copies of itself that lie ever further back. */
export function longLog(length: number) {
  const { answers } = JSON.parse(format1Text());
  const span = answers.at(-1).at - answers[0].at + 60_000;
  return Array.from({ length }, (_, place) => {
    const back = length - 1 - place;
    const answer = answers.at(-1 - (back % answers.length));
    return { ...answer, ms: place, at: answer.at - span * Math.floor(back / answers.length) };
  });
}

/** Writes the fixture's database as a phone keeps it, with another log if one is given. */
export function writeFormat1(path: string, answers?: Record<string, SQLInputValue | boolean>[]) {
  copyFileSync(fixturePath(1, 'db'), path);
  const db = new DatabaseSync(path);
  if (answers) {
    const insert = db.prepare(
      'INSERT INTO answers VALUES (NULL, :id, :iso2, :shownAs, :chosenIso2, :correct, :ms, :at, :mode)',
    );
    db.exec('BEGIN; DELETE FROM answers');
    for (const answer of answers) insert.run({ ...answer, correct: Number(answer.correct) });
    db.exec('COMMIT');
  }
  db.exec('PRAGMA journal_mode = WAL');
  db.close();
}
