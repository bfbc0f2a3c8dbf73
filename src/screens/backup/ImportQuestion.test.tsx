import { render, screen, within } from '@testing-library/react-native';

import { LookProvider } from '@/components/LookProvider';
import { showCourse } from '@/state/course';
import { showSettings } from '@/state/settings';

import { playHistory } from '../../../tools/testing/history';
import { ImportQuestion } from './ImportQuestion';

jest.mock('expo-sqlite', () => ({}));
jest.mock('@/state/phone', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

test('a backup of the progress on this device shows the same figures, and an introduction is no answer', async () => {
  const { state, answers } = playHistory({ days: 3 });
  showSettings();
  showCourse(state);
  await render(
    <LookProvider>
      <ImportQuestion backup={{ course: state, answers, exportedAt: '2027-01-07T12:00:00.000Z' }} />
    </LookProvider>,
  );
  const given = state.tallies.answers;
  expect(given).toBeLessThan(answers.length);
  for (const side of ['on-device', 'in-backup'])
    expect(within(screen.getByTestId(side)).getByText(`Answers: ${given}`)).toBeOnTheScreen();
});
