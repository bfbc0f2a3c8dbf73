import type { Database } from './database';

const TABLES = ['cards', 'traces', 'answers', 'confusions', 'awards', 'dailyAttempts', 'documents'];

export function eraseEverything(db: Database): Promise<void> {
  return db.execAsync(TABLES.map((table) => `DELETE FROM ${table};`).join(''));
}
