import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from './database';

/** Resolves once this copy of the app may use the files. A phone runs only one. */
export async function claimStorage(_onWaiting?: () => void): Promise<void> {}

export function connect(name: string): Promise<Database> {
  return openDatabaseAsync(name);
}
