import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { LookProvider } from '@/components/LookProvider';
import { showSettings } from '@/state/settings';
import { openStorage } from '@/state/startup';
import { currentDatabase } from '@/state/storage';

import { TransferButton } from './TransferButton';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('@/db/__tests__/nodeDatabase').nodeDatabase(':memory:'),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/state/phone', () => ({ startPhoneServices() {} }));
jest.mock('@/state/clock', () => ({ ...jest.requireActual('@/state/clock'), followClock() {} }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const never = () => new Promise(() => {});

async function press(name, ms = 1000) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

beforeEach(async () => {
  jest.useFakeTimers();
  getDocumentAsync.mockReset();
  shareAsync.mockReset().mockResolvedValue();
  showSettings();
  await openStorage();
  await render(
    <LookProvider>
      <TransferButton direction="export" />
      <TransferButton direction="import" />
    </LookProvider>,
  );
});

test.each([
  ['Import a backup', getDocumentAsync],
  ['Export a backup', shareAsync],
])('%s works again after a sheet that never answers, but not while it comes up', async (name, sheet) => {
  sheet.mockImplementation(never);
  await press(name, 600);
  await press(name);
  expect(sheet).toHaveBeenCalledTimes(1);
  await press(name);
  expect(sheet).toHaveBeenCalledTimes(2);
});

test.each([
  ['Import a backup', getDocumentAsync, /No file could be chosen/],
  ['Export a backup', shareAsync, /window for sharing would not open/],
])('%s names a sheet that fails, with the English behind Details', async (name, sheet, message) => {
  sheet.mockRejectedValue(new Error('No activity found'));
  await press(name);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(/No activity found/)).toBeNull();
  await press('Details');
  expect(screen.getByText('No activity found')).toBeOnTheScreen();
});

test('a backup that lacks records is refused with their number', async () => {
  await press('Export a backup');
  const text = await new File(shareAsync.mock.lastCall[0]).text();
  const short = new File(Paths.cache, 'short.json');
  await short.write(text.replace('"cards":0', '"cards":101'));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: short.uri }] });
  await press('Import a backup');
  expect(screen.getByText(/incomplete. Records missing: 101/)).toBeOnTheScreen();
});

test('an export says what it had to leave out', async () => {
  await currentDatabase().execAsync("INSERT INTO dailyAttempts VALUES ('2020-01-01', 'XX', '[]', 0)");
  await press('Export a backup');
  expect(shareAsync).toHaveBeenCalled();
  expect(screen.getByText('Daily Flag games: 1')).toBeOnTheScreen();
});
