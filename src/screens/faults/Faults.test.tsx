import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LookProvider } from '@/components/LookProvider';
import { send } from '@/state/course';
import { sessionAtom } from '@/state/session';
import { lossesAtom } from '@/state/damage';
import { showSettings } from '@/state/settings';
import { openStorage } from '@/state/startup';
import { store } from '@/state/store';

import { Faults } from './Faults';

let mockFault = null;
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () =>
    jest.requireActual('@/db/__tests__/nodeDatabase').nodeDatabase(':memory:', () => {
      if (mockFault) throw new Error(mockFault);
    }),
}));
jest.mock('@/state/phone', () => ({ startPhoneServices() {} }));
jest.mock('@/state/clock', () => ({ ...jest.requireActual('@/state/clock'), followClock() {} }));
jest.mock('@/components/text/Icon', () => ({ Icon: () => null }));

const METRICS = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

function show(Page = () => <Text>The app</Text>) {
  showSettings();
  return render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <LookProvider>
        <Faults>
          <Page />
        </Faults>
      </LookProvider>
    </SafeAreaProvider>,
  );
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a failed open names its cause, and Try again leads into the app', async () => {
  mockFault = 'disk I/O error';
  await openStorage();
  await show();
  expect(screen.queryByText(/disk I\/O error/)).toBeNull();
  await press('Details');
  expect(screen.getByText('disk I/O error')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import a backup' })).toBeOnTheScreen();
  expect(screen.queryByText('The app')).toBeNull();
  mockFault = null;
  await press('Try again');
  expect(await screen.findByText('The app')).toBeOnTheScreen();
});

test('a failed write stays on screen until it is stored', async () => {
  await openStorage();
  await show();
  mockFault = 'database or disk is full';
  await act(async () => void send({ type: 'skipScan' }));
  await press('Try again');
  expect(await screen.findByText('Not saved yet')).toBeOnTheScreen();
  mockFault = null;
  await press('Try again');
  await act(() => send({ type: 'tick' }));
  expect(screen.queryByText('Not saved yet')).toBeNull();
});

test('the notice of a failed write can be left, and stays in view as a strip', async () => {
  await openStorage();
  await show();
  mockFault = 'database or disk is full';
  await act(async () => void send({ type: 'setTyping', on: true }));
  await press('Back to the start');
  expect(screen.queryByTestId('save-fault')).toBeNull();
  await press('Not saved yet');
  expect(screen.getByRole('button', { name: 'Export a backup' })).toBeOnTheScreen();
  mockFault = null;
  await press('Try again');
  await act(() => send({ type: 'tick' }));
  expect(screen.queryByText('Not saved yet')).toBeNull();
});

test('damage is told over the app, a line for each kind', async () => {
  await openStorage();
  const losses = [
    ['cards', 2],
    ['cards', 1],
    ['answers', 5],
    ['answers', null],
    ['settings', 1],
  ];
  store.set(
    lossesAtom,
    losses.map(([of, count]) => ({ of, count, detail: 'malformed' })),
  );
  await show();
  for (const line of [
    'Flags that start again as new: 3',
    'Past answers: we can’t tell how many',
    'Some of the app’s settings',
  ]) {
    expect(screen.getByText(line)).toBeOnTheScreen();
  }
  await press('Continue');
  expect(screen.queryByTestId('damage-notice')).toBeNull();
  expect(screen.getByText('The app')).toBeOnTheScreen();
});

test('a screen that throws shows a way back, which ends the lesson', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openStorage();
  await send({ type: 'startLesson' });
  await show(() => {
    if (store.get(sessionAtom)) throw new Error('No such picture');
    return <Text>The app</Text>;
  });
  await press('Details');
  expect(screen.getByText('No such picture')).toBeOnTheScreen();
  await press('Back to the start');
  expect(await screen.findByText('The app')).toBeOnTheScreen();
});
