import { happen, isShown, moveTo, openFresh, openHome, openLink, pass, press, toast } from './phone';

import { screen, userEvent } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { reminders } from '@/services/reminders';
import { currentAttemptAtom, guessDaily } from '@/state/daily';
import { switchReminder } from '@/state/reminders';
import { settingsAtom } from '@/state/settings';
import { store } from '@/state/store';

const never = () => new Promise(() => {});
const fail = () => Promise.reject(new Error('No activity found'));
const close = () => press(screen.getByRole('button', { name: 'Close' }));

beforeEach(() => {
  getDocumentAsync.mockReset();
  shareAsync.mockReset().mockResolvedValue();
});

test('Share works again after a sheet that was cancelled, failed or never answered', async () => {
  const sheet = jest.spyOn(Share, 'share');
  await openHome();
  const attempt = store.get(currentAttemptAtom);
  await happen(() => guessDaily(attempt, attempt.iso2));
  await openLink('flaglearning://daily');
  for (const [answer, message] of [
    [async () => ({ action: 'dismissedAction' }), undefined],
    [fail, 'Sharing didn’t work. Please try again.'],
    [never, undefined],
    [async () => ({ action: 'sharedAction' }), undefined],
  ]) {
    await pass(10_000);
    sheet.mockImplementationOnce(answer);
    // `fireEvent` would wait for the sheet's answer.
    await userEvent.press(screen.getByTestId('share-daily'));
    await pass();
    expect(toast()).toBe(message);
  }
  expect(sheet).toHaveBeenCalledTimes(4);
});

test.each([
  ['import-backup', getDocumentAsync, { canceled: true, assets: null }],
  ['export-backup', shareAsync, undefined],
])(
  '%s works again after its sheet was cancelled, failed or never answered',
  async (button, sheet, cancelled) => {
    await openHome();
    await press('tab-more', 'open-Backup');
    sheet.mockResolvedValueOnce(cancelled);
    await press(button);
    expect(isShown('transfer-failure')).toBe(false);

    sheet.mockImplementationOnce(fail);
    await press(button);
    expect(isShown('transfer-failure')).toBe(true);
    await close();

    sheet.mockImplementationOnce(never).mockResolvedValueOnce(cancelled);
    await press(button);
    await pass(10_000);
    await press(button);
    expect(sheet).toHaveBeenCalledTimes(4);
  },
);

describe('a backup with both reminders on, brought to a phone that has never asked', () => {
  const toggles = () => [store.get(settingsAtom).reminderOn, store.get(settingsAtom).comebackOn];

  beforeEach(async () => {
    reminders.choose('granted');
    await openHome();
    await happen(() => switchReminder('reminderOn', true));
    await happen(() => switchReminder('comebackOn', true));
    await press('tab-more', 'open-Backup', 'export-backup');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: shareAsync.mock.lastCall[0] }] });
    await screen.unmount();

    await openFresh();
    reminders.phone.asked = false;
    await press('open-restore', 'import-backup');
    await pass();
    await press('confirm-import');
    await pass();
  });

  test('offers them, and asks the phone only on a yes', async () => {
    expect([isShown('reminders-offer'), toast()]).toEqual([true, 'Your progress is back!']);
    expect([reminders.phone.asked, reminders.scheduled.size]).toEqual([false, 0]);
    await press('reminders-accept');
    expect([isShown('reminders-offer'), toggles()]).toEqual([false, [true, true]]);
    expect([...reminders.scheduled.keys()]).toEqual(['daily', 'comeback']);
  });

  test('Not now switches them off, and the offer does not return', async () => {
    await press('reminders-decline');
    await moveTo('background');
    await moveTo('active');
    expect([isShown('reminders-offer'), toggles(), reminders.phone.asked]).toEqual([
      false,
      [false, false],
      false,
    ]);
  });

  test('a refusal is explained, until permission is given in the phone’s settings', async () => {
    reminders.choose('denied');
    await press('reminders-accept', 'tab-more', 'open-Notifications');
    expect([isShown('reminders-blocked'), toggles()]).toEqual([true, [false, false]]);
    await moveTo('background');
    reminders.choose('granted');
    await moveTo('active');
    expect(isShown('reminders-blocked')).toBe(false);
  });
});
