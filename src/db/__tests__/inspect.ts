import { DatabaseSync } from 'node:sqlite';

/** Everything that is committed to a database file, as a second connection sees it. */
export function contentsOf(path) {
  const connection = new DatabaseSync(path, { readOnly: true });
  const all = (sql) =>
    connection
      .prepare(sql)
      .all()
      .map((row) => ({ ...row }));
  const tables = all("SELECT name, sql FROM sqlite_schema WHERE type = 'table'");
  const contents = {
    version: all('PRAGMA user_version')[0].user_version,
    schema: tables.map(({ sql }) => sql),
    rows: Object.fromEntries(tables.map(({ name }) => [name, all(`SELECT * FROM ${name}`)])),
  };
  connection.close();
  return contents;
}

/** A watcher that fails the statement after `passes` others. SQLite rolls back by itself on some faults only. */
export function failAfter(passes, { rolledBack = false } = {}) {
  const watch = (sql, connection) => {
    if (watch.failed !== undefined || passes-- > 0) return;
    watch.failed = sql;
    if (rolledBack && connection.isTransaction) connection.exec('ROLLBACK');
    throw new Error('database or disk is full');
  };
  return watch;
}
