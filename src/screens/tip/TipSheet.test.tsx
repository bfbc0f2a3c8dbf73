import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { i18n } from '@/i18n/translator';
import { tipSheetOpenAtom } from '@/state/overlays';
import { showSettings } from '@/state/settings';
import { store } from '@/state/store';

import { TipSheet } from './TipSheet';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@/services/tips', () => ({
  tipService: { loadTips: async () => [{ id: 'small', price: '25 Kč' }] },
  tipStandIn: null,
}));

test('on a phone the sheet speaks the store’s price, and the back button closes it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  showSettings();
  store.set(tipSheetOpenAtom, true);
  await render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <TipSheet />
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  expect(await screen.findByRole('button', { name: 'Small coffee, 25 Kč' })).toBeOnTheScreen();
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(store.get(tipSheetOpenAtom)).toBe(false);
});
