import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { migrate, MIGRATIONS } from '../migrations';
import { contentsOf, failAfter } from './inspect';
import { nodeDatabase } from './nodeDatabase';

const folder = mkdtempSync(join(tmpdir(), 'flag-migrations-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** Fails each statement of the upgrade in turn, and gives what each failure left, and the upgraded file. */
async function failEachStatement(path, migrations) {
  const left = [];
  for (let passes = 0; ; passes++) {
    const watch = failAfter(passes);
    const db = nodeDatabase(path, watch);
    const error = await migrate(db, migrations).catch((thrown) => thrown);
    await db.closeAsync();
    if (!watch.failed) return { left, upgraded: contentsOf(path) };
    expect(error.message).toBe('database or disk is full');
    left.push(contentsOf(path));
  }
}

function storedDatabase(name) {
  const path = join(folder, name);
  copyFileSync(join(__dirname, `fixtures/format-${MIGRATIONS.length}.db`), path);
  return path;
}

test('a failure at any statement of the first migration leaves no half-made database', async () => {
  const { left, upgraded } = await failEachStatement(join(folder, 'new.db'), MIGRATIONS.slice(0, 1));
  expect(left.length).toBeGreaterThanOrEqual(4);
  for (const contents of left) expect(contents).toEqual({ version: 0, schema: [], rows: {} });
  expect(upgraded.version).toBe(1);
});

test('a failure at any statement of a later migration leaves the stored progress whole', async () => {
  const path = storedDatabase('upgrade.db');
  const before = contentsOf(path);
  const next = 'ALTER TABLE cards ADD COLUMN note TEXT; UPDATE answers SET ms = 0;';
  const { left, upgraded } = await failEachStatement(path, [...MIGRATIONS, next]);
  expect(left.length).toBeGreaterThanOrEqual(4);
  for (const contents of left) expect(contents).toEqual(before);
  expect(upgraded.version).toBe(MIGRATIONS.length + 1);
  expect(upgraded.rows.cards).toEqual(before.rows.cards.map((card) => ({ ...card, note: null })));
});

test('a migration that SQLite refuses halfway is undone, and the one before it stays', async () => {
  const path = storedDatabase('halfway.db');
  const before = contentsOf(path);
  const db = nodeDatabase(path);
  const later = ['CREATE TABLE notes (body TEXT)', 'DELETE FROM cards; DELETE FROM missing;'];
  await expect(migrate(db, [...MIGRATIONS, ...later])).rejects.toThrow('no such table');
  await db.closeAsync();
  expect(contentsOf(path)).toMatchObject({
    version: before.version + 1,
    rows: { ...before.rows, notes: [] },
  });
});

test('the newest fixture has the tables that the migrations make', async () => {
  const path = join(folder, 'made.db');
  const db = nodeDatabase(path);
  await migrate(db);
  await db.closeAsync();
  expect(contentsOf(storedDatabase('newest.db')).schema).toEqual(contentsOf(path).schema);
});
