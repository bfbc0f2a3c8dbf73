import { shareAsync } from 'expo-sharing';
import { type HostInstance, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { toastAtom } from '@/state/overlays';
import { showSettings } from '@/state/settings';
import { shareDaily, shareMindCard } from '@/state/sharing';
import { store } from '@/state/store';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const card = {} as HostInstance;
const attempt = { date: '2027-01-06', iso2: 'MD', guesses: ['RO', 'AD', 'MD'], solved: true };
const shareSheet = jest.spyOn(Share, 'share');
const toast = () => store.get(toastAtom)?.message;

beforeEach(() => {
  showSettings();
  store.set(toastAtom, null);
  shareSheet.mockReset().mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  jest.mocked(shareAsync).mockReset();
  jest.mocked(captureRef).mockReset().mockResolvedValue('file:///cache/mind-card.png');
});

test('the daily result goes to the share sheet as plain text, with its own date and no country', async () => {
  await shareDaily(attempt);
  expect(shareSheet.mock.calls).toEqual([[{ message: 'Flag Learning: Daily Flag, Jan 6, 2027\n🟥🟥🟩' }]]);
  expect(toast()).toBeUndefined();
});

test('closing the sheet is no failure', async () => {
  shareSheet.mockResolvedValue({ action: 'dismissedAction', activityType: undefined });
  await shareDaily(attempt);
  expect(toast()).toBeUndefined();
});

test('the Mind Card goes out as the PNG file that was captured', async () => {
  await shareMindCard(card);
  expect(captureRef).toHaveBeenCalledWith(
    card,
    expect.objectContaining({ format: 'png', result: 'tmpfile' }),
  );
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/mind-card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'Mind Card',
  });
  expect(toast()).toBeUndefined();
});

test('a double tap opens one sheet', async () => {
  await Promise.all([shareMindCard(card), shareMindCard(card)]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['the capture', captureRef, () => shareMindCard(card)],
  ['the picture sheet', shareAsync, () => shareMindCard(card)],
  ['the text sheet', shareSheet, () => shareDaily(attempt)],
])('when %s fails a toast says so, and the next try works', async (_, step, share) => {
  (step as jest.Mock).mockRejectedValueOnce(new Error('No activity found'));
  await share();
  expect(toast()).toBe('Sharing didn’t work. Please try again.');

  store.set(toastAtom, null);
  await share();
  expect(step).toHaveBeenCalledTimes(2);
  expect(toast()).toBeUndefined();
});
