import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { drawLocator } from '@/countries/locator';
import { i18n, translatorFor } from '@/i18n/translator';

import { Locator } from './Locator';

const layOut = (width, height) =>
  fireEvent(screen.getByTestId('locator'), 'layout', { nativeEvent: { layout: { width, height } } });

test('the map speaks at once, draws when it knows its size, and keeps its drawing while covered', async () => {
  translatorFor('en');
  await render(
    <I18nextProvider i18n={i18n}>
      <Locator iso2="TV" style={{ height: 120 }} />
    </I18nextProvider>,
  );
  expect(screen.getByRole('img', { name: 'Map: Tuvalu, Oceania' })).toBeOnTheScreen();
  expect(screen.queryByTestId('locator-country')).toBeNull();

  await layOut(311, 120);
  await layOut(0, 0);
  expect(screen.getByTestId('locator-country')).toHaveProp('d', drawLocator('TV', 311, 120).country);
});
