export type SqlValue = string | number | null;

/** The part of expo-sqlite that works on every platform. Tests put node:sqlite behind it. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** Keeps a statement well under SQLite's 32,766 parameters, and a pause on the phone short. */
export const BATCH_ROWS = 1000;

/** Inserts the rows, or updates them in place, which keeps their order. Their keys are the table's column names. */
export async function upsert(db: Database, table: string, rows: Record<string, SqlValue>[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  const updates = columns.map((column) => `${column} = excluded.${column}`).join();
  for (let from = 0; from < rows.length; from += BATCH_ROWS) {
    const batch = rows.slice(from, from + BATCH_ROWS);
    await db.runAsync(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT DO UPDATE SET ${updates}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

/** The single number that a query gives. */
export async function readNumber(db: Database, sql: string): Promise<number> {
  const [row = {}] = await db.getAllAsync<Record<string, number>>(sql, []);
  return Object.values(row)[0] ?? 0;
}

/** SQLite's words for a damaged file. expo-sqlite passes on no error codes. */
export function isDamage(error: unknown): boolean {
  return /malformed|not a database/.test(String(error));
}
