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
import { buyTip, closeTipSheet, loadTips, purchaseAtom, tipOfferAtom } from './tips';

jest.mock('@/services/reminders', () => jest.requireActual('@/services/reminders/standIn'));
jest.mock('@/services/tips', () => jest.requireActual('@/services/tips/standIn'));
jest.mock('@/services/widgets', () => ({ publishWidgets: jest.fn(async () => {}) }));
// Storage is not the subject here: every write succeeds, and every read finds a fresh install.
jest.mock('@/db/open', () => ({
  openDatabase: async () => ({
    db: {
      execAsync: async () => {},
      runAsync: async () => {},
      getAllAsync: async () => [],
      withTransactionAsync: (task) => task(),
    },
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

test('a reminder that the phone fails to set goes off and says so, and can be switched on again', async () => {
  jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('Busy'));
  await switchReminder('reminderOn', true);
  await settle();
  expect(store.get(toastAtom).message).toMatch(/could not be set/);
  expect(store.get(settingsAtom).reminderOn).toBe(false);
  await switchReminder('reminderOn', true);
  await settle();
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

test('one purchase at a time, also after the spinner gave up; paid late, it is thanked for but changes nothing', async () => {
  const before = [store.get(settingsAtom), store.get(courseAtom)];
  const slowly = () => new Promise((resolve) => setTimeout(resolve, 40_000, 'success'));
  jest.spyOn(tipService, 'buy').mockImplementation(slowly);
  store.set(tipSheetOpenAtom, true);
  await loadTips();
  void buyTip('small');
  void buyTip('small');
  await jest.advanceTimersByTimeAsync(14_999);
  expect(store.get(purchaseAtom)).toBe('waiting');
  await jest.advanceTimersByTimeAsync(1);
  expect(store.get(purchaseAtom)).toBe('slow');
  closeTipSheet();
  store.set(tipSheetOpenAtom, true);
  await loadTips();
  await buyTip('large');
  expect(store.get(toastAtom).message).toMatch(/hasn’t answered/);
  await jest.advanceTimersByTimeAsync(25_000);
  expect(store.get(tipOfferAtom).status).toBe('thanked');
  expect(store.get(toastAtom)).toBeNull();
  expect(tipService.buy).toHaveBeenCalledTimes(1);
  expect([store.get(settingsAtom), store.get(courseAtom)]).toEqual(before);
  closeTipSheet();
});

test('the thank-you never shows beside “Nothing was paid”', async () => {
  tipService.buy.mockRestore();
  const shown = () => [store.get(tipOfferAtom).status, store.get(toastAtom)?.message];
  store.set(tipSheetOpenAtom, true);
  await loadTips();
  tipService.choose('pending');
  await buyTip('small');

  // The first tip is approved while a second is open.
  jest
    .spyOn(tipService, 'buy')
    .mockReturnValueOnce(new Promise((end) => setTimeout(end, 12_000, 'cancelled')));
  void buyTip('large');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(shown()).toEqual(['ready', 'Thank you for your tip!']);
  await jest.advanceTimersByTimeAsync(2000);
  expect(shown()).toEqual(['ready', 'Tip cancelled. Nothing was paid.']);

  tipService.choose('success');
  await buyTip('small');
  expect(shown()).toEqual(['thanked', undefined]);
});
