export type SqlValue = string | number | null;

/** The part of expo-sqlite that works on every platform. Tests put node:sqlite behind it. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Inserts or replaces the rows in one statement. Their keys are the table's column names. */
export async function upsert(db: Database, table: string, rows: Record<string, SqlValue>[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  await db.runAsync(
    `INSERT OR REPLACE INTO ${table} (${columns.join()}) VALUES ${rows.map(() => placeholders).join()}`,
    rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
  );
}
