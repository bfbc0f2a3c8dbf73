// Stands in for every module that needs a phone, so that the real actions run on real SQLite in Node.
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { nodeDatabase } from '@/db/__tests__/nodeDatabase';

export const STOOD_IN = [
  'expo-sqlite',
  'react-native',
  '@/services/device/device',
  '@/services/device/languages',
  '@/services/files',
  './appearance',
  './phone',
];

export const device = { folder: '', at: 0, watch: null, picked: null, sent: null, onWrite: null };

export const pathOf = (name = 'flag-learning.db') => join(device.folder, name);

export async function openDatabaseAsync(name) {
  return nodeDatabase(name === ':memory:' ? name : pathOf(name), (sql, connection) => {
    // Only a power cut needs the wait for the disk. Without it a kill also lands between statements more often.
    if (!connection.isTransaction && /^(BEGIN|SELECT)/.test(sql)) connection.exec('PRAGMA synchronous = OFF');
    device.watch?.(sql, connection);
  });
}

export async function deleteDatabaseAsync(name) {
  rmSync(pathOf(name));
  for (const suffix of ['-journal', '-wal', '-shm']) rmSync(pathOf(name + suffix), { force: true });
}

export const pickFile = async () => device.picked;

export async function writeJsonFile(name, pieces) {
  device.onWrite?.();
  return async () => void (device.sent = pieces.join(''));
}

export const readClock = () => ({ at: device.at, utcOffset: 0 });
export const deviceLanguageTags = () => ['en'];
export const AppState = { addEventListener() {} };
export function tickHaptics() {}
export function followAppearance() {}
export function startPhoneServices() {}
