// The real App on real SQLite, with the phone's side of each edge played by the test. Import this file first.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

import { App } from '@/App';
import { send } from '@/state/course';
import { sessionAtom } from '@/state/session';
import { toastAtom } from '@/state/overlays';
import { resetProgress } from '@/state/startup';
import { currentDatabase } from '@/state/storage';
import { store } from '@/state/store';

import { possibleReplies, rightReply } from '../../tools/testing/player';

jest.mock('@/db/connect', () => ({
  claimStorage: async () => {},
  connect: async () => jest.requireActual('@/db/__tests__/nodeDatabase').nodeDatabase(':memory:'),
}));
jest.mock('@/services/reminders', () => jest.requireActual('@/services/reminders/standIn'));
jest.mock('@/services/tips', () => jest.requireActual('@/services/tips/standIn'));
jest.mock('@/services/widgets', () => ({ publishWidgets: async () => {} }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Like ExpoLinkingModule on both platforms, it keeps the latest link until that is cleared.
let mockLatestLink = null;
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockLatestLink,
  clearInitialURL: () => (mockLatestLink = null),
}));

jest.useFakeTimers({ now: Date.parse('2027-03-01T12:00Z') });
for (const emitter of [AppState, Linking]) {
  emitter.addEventListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(`phone:${name}`, listener),
  );
}

export const pass = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function happen(event) {
  await act(async () => void event());
  await pass();
}

export async function press(...controls) {
  for (const control of controls) {
    await fireEvent.press(typeof control === 'string' ? screen.getByTestId(control) : control);
    await pass();
  }
}

export const isShown = (testId) => screen.queryByTestId(testId) !== null;
export const toast = () => store.get(toastAtom)?.message;
/** The log's introductions are left out. */
export const storedAnswers = () =>
  currentDatabase().getAllAsync('SELECT correct FROM answers WHERE correct IS NOT NULL', []);

export const moveTo = (state) => happen(() => DeviceEventEmitter.emit('phone:change', state));

export function openLink(url) {
  mockLatestLink = url;
  return happen(() => DeviceEventEmitter.emit('phone:url', { url }));
}

/** What Android does for each new activity, and iOS once. */
export async function mount() {
  await render(<App />);
  await pass();
}

export async function openFresh() {
  await mount();
  await happen(resetProgress);
  await pass(10_000);
}

export async function openHome() {
  await openFresh();
  await press('skip-mindscan');
}

/** Passes introductions and answers one question, of whatever kind. */
export async function answerOne(correct) {
  for (;;) {
    const { step } = store.get(sessionAtom);
    if (step.kind !== 'introduction') {
      const right = JSON.stringify(rightReply(step));
      const reply = correct
        ? rightReply(step)
        : possibleReplies(step).find((other) => JSON.stringify(other) !== right);
      return happen(() => send({ type: 'answer', stepId: step.id, reply, ms: 2000 }));
    }
    await happen(() => send({ type: 'next', stepId: step.id }));
  }
}

/** Ends on the Nemesis screen, with a flag to fix. */
export async function earnNemesis() {
  await press('start-lesson');
  await answerOne(false);
  await press('leave');
  await openLink('flaglearning://nemesis');
}
