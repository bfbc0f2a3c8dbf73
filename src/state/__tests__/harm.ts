// Damages the files of the stand-in device. The app must be closed, unless a test means otherwise.
import { readFileSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { pathOf } from './standIns';

export const PAGE_BYTES = 4096;
export const bytes = (name) => readFileSync(pathOf(name));

export function execute(sql, name) {
  const connection = new DatabaseSync(pathOf(name));
  const rows = connection.prepare(sql).all();
  connection.close();
  return rows;
}

/** The pages that hold a table's rows, in order, each with its number of rows. */
export const leavesOf = (table) =>
  execute(`SELECT pageno, ncell FROM dbstat WHERE name = '${table}' AND pagetype = 'leaf' ORDER BY path`);

export const rootOf = (table) =>
  execute(`SELECT rootpage FROM sqlite_schema WHERE name = '${table}'`)[0].rootpage;

export function zeroPages(...pages) {
  const file = bytes();
  for (const page of pages) file.fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES);
  writeFileSync(pathOf(), file);
}
