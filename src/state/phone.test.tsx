import { DAY_MS } from '@/lib/calendar';
import { reminders } from '@/services/reminders';
import { tipService } from '@/services/tips';
import { publishWidgets } from '@/services/widgets';

import { foregroundAtom } from './clock';
import { courseAtom, send } from './course';
import { tipSheetOpenAtom, toastAtom } from './overlays';
import { switchReminder } from './reminders';
import { changeSettings, settingsAtom } from './settings';
import { openStorage, resetProgress } from './startup';
import { store } from './store';
import { buyTip, closeTipSheet, loadTips, tipOfferAtom } from './tips';

jest.mock('@/services/reminders', () => jest.requireActual('@/services/reminders/standIn'));
jest.mock('@/services/tips', () => jest.requireActual('@/services/tips/standIn'));
jest.mock('@/services/widgets', () => ({ publishWidgets: jest.fn(async () => {}) }));
// Storage is not the subject here: every write succeeds, and every read finds a fresh install.
jest.mock('@/db/open', () => ({
  openDatabase: async () => ({
    execAsync: async () => {},
    runAsync: async () => {},
    getAllAsync: async () => [],
    withTransactionAsync: (task) => task(),
  }),
}));

const settle = () => jest.advanceTimersByTimeAsync(0);

async function leaveAndReturn(awayMs = 0) {
  store.set(foregroundAtom, false);
  jest.setSystemTime(Date.now() + awayMs);
  store.set(foregroundAtom, true);
  await settle();
}

beforeAll(async () => {
  jest.useFakeTimers();
  await openStorage();
  await settle();
});

test('permission is asked only on switching on, each open moves the comeback note, and Reset cancels both', async () => {
  expect(reminders.calls).not.toContain('requestPermission');
  await switchReminder('reminderOn', true);
  await switchReminder('comebackOn', true);
  await changeSettings({ reminderTime: '07:45' });
  await leaveAndReturn(DAY_MS);
  expect(new Date(reminders.scheduled.get('daily').time).toTimeString()).toMatch(/^07:45:00/);
  expect(reminders.scheduled.get('comeback').time).toBe(Date.now() + 3 * DAY_MS);

  await resetProgress();
  await settle();
  expect(reminders.scheduled.size).toBe(0);
  expect(reminders.calls.filter((call) => call === 'requestPermission')).toHaveLength(2);
});

test('a reminder that the phone fails to set is reported, and set on the next open', async () => {
  jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('Busy'));
  await switchReminder('reminderOn', true);
  await settle();
  expect(store.get(toastAtom).message).toMatch(/could not be set/);
  await leaveAndReturn();
  expect([...reminders.scheduled.keys()]).toEqual(['daily']);
});

test('widgets are written on leaving, and only after a change', async () => {
  await leaveAndReturn();
  publishWidgets.mockClear();
  await send({ type: 'tick' });
  await leaveAndReturn();
  await changeSettings({ lang: 'de', theme: 'dark' });
  expect(publishWidgets).not.toHaveBeenCalled();

  await leaveAndReturn();
  expect(publishWidgets.mock.calls).toMatchObject([[{ language: 'de', theme: 'dark' }]]);
  await changeSettings({ lang: 'en' });
});

test('a double tap buys once, and a tip paid after the spinner gave up is thanked for but changes nothing', async () => {
  const before = [store.get(settingsAtom), store.get(courseAtom)];
  const slowly = () => new Promise((resolve) => setTimeout(resolve, 40_000, 'success'));
  jest.spyOn(tipService, 'buy').mockImplementation(slowly);
  store.set(tipSheetOpenAtom, true);
  await loadTips();
  void buyTip('small');
  void buyTip('small');
  await jest.advanceTimersByTimeAsync(14_999);
  expect(store.get(tipOfferAtom).status).toBe('waiting');
  await jest.advanceTimersByTimeAsync(1);
  expect(store.get(tipOfferAtom).status).toBe('ready');
  await jest.advanceTimersByTimeAsync(25_000);
  expect(store.get(tipOfferAtom).status).toBe('thanked');
  expect(tipService.buy).toHaveBeenCalledTimes(1);
  expect([store.get(settingsAtom), store.get(courseAtom)]).toEqual(before);
  closeTipSheet();
});
