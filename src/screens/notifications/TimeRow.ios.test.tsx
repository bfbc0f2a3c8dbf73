import { fireEvent, render, screen } from '@testing-library/react-native';

import { LookProvider } from '@/components/LookProvider';

import { TimeRow } from './TimeRow';

jest.mock('expo-localization', () => ({
  getLocales: () => [],
  useCalendars: () => [{ uses24hourClock: false }],
}));
// The phone has travelled to Nepal, and `Date` has not.
jest.mock('@/state/reminders', () => ({ utcOffsetAt: () => 345 }));

test('the row shows the time on the phone’s clock, and the native picker’s choice comes back as HH:mm', async () => {
  const onChange = jest.fn();
  await render(
    <LookProvider>
      <TimeRow title="Time" time="18:00" onChange={onChange} />
    </LookProvider>,
  );
  await fireEvent.press(screen.getByText(/^6:00\sPM$/));
  const [picker] = screen.container.queryAll(({ props }) => 'onDateChange' in props);
  await fireEvent(picker, 'dateChange', { nativeEvent: { date: '2025-01-15T07:05+05:45' } });
  expect(onChange).toHaveBeenCalledWith('07:05');
});
