import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LookProvider } from '@/components/LookProvider';
import { settingsAtom } from '@/state/settings';
import { store } from '@/state/store';
import { textScaleAtom } from '@/theme/look';

import { Tappable } from './button/Tappable';
import { FocusedHeading } from './text/FocusedHeading';
import { LiveText } from './text/LiveText';
import { Text } from './text/Text';
import { TextField } from './text/TextField';

jest.useFakeTimers();
const { announceForAccessibility, sendAccessibilityEvent } = AccessibilityInfo;
const speak = (lang) => store.set(settingsAtom, { ...store.get(settingsAtom), lang });

beforeEach(() => {
  jest.clearAllMocks();
  store.set(textScaleAtom, 1);
});

test('a heading asks for focus after the task that mounts it, and not once it has gone', async () => {
  await render(<FocusedHeading label="Atlas" />, { wrapper: LookProvider });
  expect(sendAccessibilityEvent).not.toHaveBeenCalled();
  await act(() => jest.advanceTimersToNextFrame());
  expect(sendAccessibilityEvent.mock.calls.map(([, event]) => event)).toEqual(['focus']);

  await screen.rerender(<FocusedHeading key="next" label="Map" />);
  await screen.unmount();
  await act(() => jest.advanceTimersToNextFrame());
  expect(sendAccessibilityEvent).toHaveBeenCalledTimes(1);
});

test('live text is spoken once for each change, and an alert also when it appears', async () => {
  await render(<LiveText>5</LiveText>, { wrapper: LookProvider });
  for (const value of ['6', '6', '5']) await screen.rerender(<LiveText>{value}</LiveText>);
  await render(<LiveText role="alert">No such country</LiveText>, { wrapper: LookProvider });
  expect(announceForAccessibility.mock.calls.flat()).toEqual(['6', '5', 'No such country']);
});

test('text, headings, controls and fields follow the app’s language', async () => {
  await render(
    <>
      <Text testID="spoken">Praha</Text>
      <FocusedHeading testID="spoken" label="Praha" />
      <Tappable testID="spoken" label="Praha" />
      <TextField testID="spoken" label="Praha" />
    </>,
    { wrapper: LookProvider },
  );
  await act(() => speak('cs'));
  const languages = screen.getAllByTestId('spoken').map(({ props }) => props.accessibilityLanguage);
  expect(languages).toEqual(['cs', 'cs', 'cs', 'cs']);
});

test('only large text has soft hyphens, and it is spoken without them', async () => {
  speak('de');
  await render(<Text testID="name">Äquatorialguinea</Text>, { wrapper: LookProvider });
  expect(screen.getByTestId('name').children).toEqual(['Äquatorialguinea']);
  await act(() => store.set(textScaleAtom, 2));
  expect(screen.getByTestId('name').children.join('').split('\u00ad')).toHaveLength(6);
  expect(screen.getByTestId('name')).toHaveAccessibleName('Äquatorialguinea');
});
