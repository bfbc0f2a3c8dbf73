import { fireEvent, render, screen } from '@testing-library/react-native';

import { LookProvider } from '@/components/LookProvider';
import { drawLocator } from '@/countries/locator';

import { Locator } from './Locator';

const layOut = (width, height) =>
  fireEvent(screen.getByTestId('locator'), 'layout', { nativeEvent: { layout: { width, height } } });

test('the map speaks at once, draws when it knows its size, and keeps its drawing while covered', async () => {
  await render(
    <LookProvider>
      <Locator iso2="TV" style={{ height: 120 }} />
    </LookProvider>,
  );
  expect(screen.getByRole('img', { name: 'Map: Tuvalu, Oceania' })).toBeOnTheScreen();
  expect(screen.queryByTestId('locator-country')).toBeNull();

  await layOut(311, 120);
  await layOut(0, 0);
  expect(screen.getByTestId('locator-country')).toHaveProp('d', drawLocator('TV', 311, 120).country);
});
