import { translatorFor } from '@/i18n/translator';
import { MINUTE_MS } from '@/lib/calendar';
import { tipService } from '@/services/tips';

import { toastAtom } from './overlays';
import { store } from './store';
import { buyTip, purchaseAtom } from './tips';

jest.mock('@/services/tips', () => jest.requireActual('@/services/tips/standIn'));
jest.mock('./clock', () => ({}));

test('a store that does not answer holds up the next tip for five minutes, and its late word ends no other', async () => {
  jest.useFakeTimers();
  translatorFor('en');
  const paidAfter = (minutes) => () => new Promise((end) => setTimeout(end, minutes * MINUTE_MS, 'success'));
  const buy = jest
    .spyOn(tipService, 'buy')
    .mockImplementationOnce(paidAfter(6))
    .mockImplementationOnce(paidAfter(2));
  void buyTip('small');
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS - 1);
  await buyTip('large');
  expect(buy).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  void buyTip('large');
  expect(buy).toHaveBeenLastCalledWith('large');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(store.get(toastAtom).message).toBe('Thank you for your tip!');
  expect(store.get(purchaseAtom)).toBe('slow');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(store.get(purchaseAtom)).toBe('none');
});
