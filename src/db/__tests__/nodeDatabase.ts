import { DatabaseSync } from 'node:sqlite';

import type { Database, SqlValue } from '../database';

/** Called before each statement, with the connection itself. What it throws, the statement throws. */
export type Watcher = (sql: string, connection: DatabaseSync) => void;

/** Real SQLite behind the app's interface. A transaction runs the statements that expo-sqlite's does. */
export function nodeDatabase(path: string, watch?: Watcher): Database {
  // Node turns SQLite's defensive mode on; expo-sqlite leaves it off.
  const connection = new DatabaseSync(path, { defensive: false });
  const reach = (sql: string): DatabaseSync => {
    watch?.(sql, connection);
    return connection;
  };
  const execAsync = async (sql: string): Promise<void> => reach(sql).exec(sql);
  return {
    execAsync,
    runAsync: async (sql, params) =>
      reach(sql)
        .prepare(sql)
        .run(...params),
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) =>
      reach(sql)
        .prepare(sql)
        .all(...params)
        .map((row) => ({ ...row }) as Row),
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    },
    closeAsync: async () => connection.close(),
  };
}
