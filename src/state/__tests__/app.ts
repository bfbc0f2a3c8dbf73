// Import this before the modules under test: it puts the stand-ins in place, and gives each test an empty device.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readCourse } from '@/db/courseStore';
import { backupText } from '@/features/backup/write';
import { emptyCourse } from '@/features/course';
import { defaultSettings } from '@/features/settings/settings';
import { seededRandom } from '@/lib/seeded';

import { playHistory } from '../../../tools/testing/history';
import { START_AT } from '../../../tools/testing/player';
import { chooseBackup, exportBackup, importBackup } from '../backup';
import { showCourse } from '../course';
import { showSettings } from '../settings';
import { openStorage, startupAtom } from '../startup';
import { currentDatabase, detachDatabase, enqueue } from '../storage';
import { store } from '../store';
import { device } from './standIns';

jest.mock('expo-sqlite', () => jest.requireActual('./standIns'));
jest.mock('react-native', () => jest.requireActual('./standIns'));
jest.mock('@/services/device/device', () => jest.requireActual('./standIns'));
jest.mock('@/services/device/languages', () => jest.requireActual('./standIns'));
jest.mock('@/services/files', () => jest.requireActual('./standIns'));
jest.mock('../appearance', () => jest.requireActual('./standIns'));
jest.mock('../phone', () => jest.requireActual('./standIns'));
jest.mock('../clock', () => ({ ...jest.requireActual('../clock'), followClock() {} }));
jest.setTimeout(120_000);

beforeEach(() => {
  const folder = mkdtempSync(join(tmpdir(), 'flag-storage-'));
  Object.assign(device, { folder, at: START_AT, watch: null, picked: null, sent: null, onWrite: null });
  Math.random = seededRandom(1);
});

afterEach(async () => {
  await close();
  rmSync(device.folder, { recursive: true });
});

/** Resolves once every action so far has ended. */
export const settled = () => enqueue(async () => {}).then(() => enqueue(async () => {}));

/** Ends the app, and forgets all that it held in memory. */
export async function close() {
  await settled();
  await detachDatabase();
  store.set(startupAtom, { status: 'opening' });
  showCourse(emptyCourse());
  showSettings();
}

export async function restart() {
  await close();
  await openStorage();
  await settled();
  return store.get(startupAtom).status;
}

export const storedCourse = () => enqueue(async () => (await readCourse(currentDatabase())).course);

export async function exportText(onProgress = () => {}) {
  await (await exportBackup(onProgress)).share();
  return device.sent;
}

/** Picks a file with this content and says yes. Gives the refusal, if there is one. */
export async function importText(content, onProgress = () => {}) {
  device.picked = new Blob([content]);
  const chosen = await chooseBackup(onProgress);
  if ('reason' in chosen) return chosen;
  await importBackup(chosen, onProgress);
  await settled();
}

/** The backup of a simulated learner. The clock moves to their last answer. */
export function backupAfter(days, { seed = 0, ...more } = {}) {
  const { state, answers } = playHistory({ days, seed });
  device.at = answers.at(-1).at;
  const dailyAttempts = [{ date: '2027-01-04', iso2: 'PL', guesses: ['ID'], solved: false }];
  const settings = defaultSettings(['de']);
  // Every table has a row, whichever flags this learner happened to mix up.
  const confusions = { ...state.confusions, 'ID-MC': { pairKey: 'ID-MC', count: 2 } };
  return backupText({
    course: { ...state, confusions },
    answers,
    dailyAttempts,
    settings,
    at: device.at,
    ...more,
  });
}
