import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { AccessibilityInfo } from 'react-native';

import { sessionAtom } from '@/state/courseViews';

import { App } from './App';
import { currentDatabase } from './state/storage';
import { store } from './state/store';

jest.mock('@/db/connect', () => ({
  claimStorage: async () => {},
  connect: async () => jest.requireActual('@/db/__tests__/nodeDatabase').nodeDatabase(':memory:'),
}));
jest.mock('@/services/reminders', () => jest.requireActual('@/services/reminders/standIn'));
jest.mock('@/services/tips', () => jest.requireActual('@/services/tips/standIn'));
jest.mock('@/services/widgets', () => ({ publishWidgets: async () => {} }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => 'flaglearning://atlas/JP',
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(control) {
  await fireEvent.press(control);
  await pass(1000);
}

async function openLink(url) {
  await act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
  await pass(1000);
}

function rightOption(step) {
  return step.kind === 'swipe' ? Number(step.claimed === step.iso2) : step.options.indexOf(step.iso2);
}

test('the phone’s code, on real SQLite: onboarding, links, a whole lesson and every tab', async () => {
  jest.useFakeTimers();
  await render(<App />);
  await pass(1000);

  // The link that started the app has waited for onboarding.
  await press(screen.getByTestId('skip-mindscan'));
  expect(screen.getByText('Tokyo')).toBeOnTheScreen();
  await openLink('flaglearning://nemesis');
  expect(screen.getByTestId('nemesis')).toBeOnTheScreen();
  await openLink('flaglearning://daily');
  expect(screen.getByTestId('daily')).toBeOnTheScreen();
  await openLink('flaglearning://atlas/%E0%A4%A');

  await press(screen.getByTestId('start-lesson'));
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  let steps = 0;
  for (let step; (step = store.get(sessionAtom).step); steps++) {
    if (step.kind === 'introduction') await press(screen.getByTestId('introduction-next'));
    else await press(screen.getAllByTestId('answer')[rightOption(step)]);
    await pass(1000);
    await pass(1000);
  }
  expect(screen.getByTestId('accuracy')).toHaveTextContent('100%');
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(15);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(steps);
  expect(await currentDatabase().getAllAsync('SELECT correct FROM answers', [])).toEqual(
    Array(15).fill({ correct: 1 }),
  );

  await press(screen.getByTestId('summary-done'));
  for (const [tab, landmark] of [
    ['atlas', 'atlas-search'],
    ['map', 'tile-map'],
    ['medals', 'medals-EU'],
    ['more', 'typing-mode'],
  ]) {
    await press(screen.getByTestId(`tab-${tab}`));
    expect(screen.getByTestId(landmark)).toBeOnTheScreen();
  }
  await press(screen.getByTestId('open-CourseSettings'));
  await fireEvent(screen.getByTestId('lessonLength-slider'), 'valueChange', 20);
  await pass(1000);
  expect(screen.getByTestId('lessonLength-value')).toHaveTextContent('20');
  expect(screen.getByTestId('auto-adjust')).not.toBeChecked();
}, 180_000);
