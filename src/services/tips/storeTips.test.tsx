// expo-iap's own JavaScript runs; only its native module is replaced, by one written from its Swift and Kotlin.
import { EventEmitter } from 'node:events';

import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { DAY_MS } from '@/lib/calendar';

import { StoreTips } from './storeTips';

const mockNative = {};
jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  get default() {
    return mockNative;
  },
  getNativeModule: () => mockNative,
  NATIVE_ERROR_CODES: {},
}));

const SMALL = 'app.flaglearning.tip.small';
const settle = () => new Promise(setImmediate);
let serial = 0;

describe.each(['ios', 'android'])('on %s', (os) => {
  let events, unfinished, finished, thanks;

  const purchase = (purchaseState = 'purchased') => {
    const id = `purchase-${serial++}`;
    const store = os === 'ios' ? 'apple' : 'google';
    const fixed = { productId: SMALL, transactionDate: 1, quantity: 1, isAutoRenewing: false };
    return { ...fixed, id, transactionId: id, purchaseToken: id, store, purchaseState };
  };

  /** The app starts afresh; its files and the store's queue stay. */
  function launch() {
    events.removeAllListeners();
    mockNative.initConnection.mockClear();
    const tips = new StoreTips();
    tips.onLateTip(thanks);
    return tips;
  }

  /** iOS sends the event and rejects the request; Android sends the event and resolves with nothing. */
  const refuse = (code) =>
    mockNative.requestPurchase.mockImplementationOnce(async () => {
      events.emit('purchase-error', { code });
      if (os === 'ios') throw Object.assign(new Error(code), { code });
      return [];
    });
  const answer = (bought) =>
    mockNative.requestPurchase.mockImplementationOnce(async () => events.emit('purchase-updated', bought));
  const awaitApproval = () => (os === 'ios' ? refuse('deferred-payment') : answer(purchase('pending')));

  async function contactsStoreOnLaunch() {
    await launch().finishOutstanding();
    return mockNative.initConnection.mock.calls.length > 0;
  }

  beforeEach(() => {
    Platform.OS = os;
    new File(Paths.document, 'outstanding-tips.json').writeSync('');
    [events, unfinished, finished, thanks] = [new EventEmitter(), [], [], jest.fn()];
    Object.assign(mockNative, {
      addListener: (name, listener) => void events.on(name, listener),
      initConnection: jest.fn(async () => true),
      requestPurchase: jest.fn(),
      fetchProducts: jest.fn(async () =>
        Object.entries({ large: '149 Kč', small: '25 Kč', medium: '79 Kč' }).map(([size, displayPrice]) => ({
          id: `app.flaglearning.tip.${size}`,
          platform: os,
          displayPrice,
        })),
      ),
      getPendingTransactionsIOS: async () => unfinished,
      getAvailableItems: async () => (os === 'ios' ? [] : unfinished),
      finishTransaction: jest.fn(async ({ id }, isConsumable) => isConsumable && finished.push(id)),
      consumePurchaseAndroid: jest.fn(async (token) => finished.push(token)),
    });
  });
  afterEach(() => jest.restoreAllMocks());

  test('billing is left alone until the sheet opens, which shows three sizes at the store’s prices', async () => {
    expect(await contactsStoreOnLaunch()).toBe(false);
    expect(await launch().loadTips()).toEqual([
      { id: 'small', price: '25 Kč' },
      { id: 'medium', price: '79 Kč' },
      { id: 'large', price: '149 Kč' },
    ]);
  });

  test('a product that the store lacks is named', async () => {
    mockNative.fetchProducts.mockResolvedValue([]);
    await expect(launch().loadTips()).rejects.toThrow(SMALL);
  });

  test('a paid tip is consumed once, and leaves nothing outstanding', async () => {
    const paid = purchase();
    const tips = launch();
    answer(paid);
    expect(await tips.buy('small')).toBe('success');
    events.emit('purchase-updated', paid);
    await settle();
    expect(mockNative.requestPurchase.mock.lastCall[0]).toMatchObject(
      os === 'ios' ? { request: { apple: { sku: SMALL } } } : { skus: [SMALL] },
    );
    expect(finished).toEqual([paid.id]);
    expect(thanks).not.toHaveBeenCalled();
    expect(await contactsStoreOnLaunch()).toBe(false);
  });

  test.each([
    ['user-cancelled', 'cancelled', false],
    ['billing-unavailable', 'failed', false],
    ['network-error', 'failed', true],
  ])('%s is %s; looked for again: %s', async (code, outcome, lookedFor) => {
    refuse(code);
    expect(await launch().buy('small')).toBe(outcome);
    expect(finished).toEqual([]);
    expect(await contactsStoreOnLaunch()).toBe(lookedFor);
  });

  test('a request that is only rejected, and a refused connection, both fail', async () => {
    mockNative.requestPurchase.mockRejectedValueOnce(new Error('No activity'));
    expect(await launch().buy('small')).toBe('failed');
    mockNative.initConnection.mockResolvedValueOnce(false);
    expect(await launch().buy('small')).toBe('failed');
  });

  test('a tip approved while the app runs is finished, with thanks', async () => {
    awaitApproval();
    expect(await launch().buy('small')).toBe('pending');
    expect(finished).toEqual([]);
    const approved = purchase();
    events.emit('purchase-updated', approved);
    await settle();
    expect(finished).toEqual([approved.id]);
    expect(thanks).toHaveBeenCalledTimes(1);
  });

  test('a tip approved while the app is closed is finished at launch, despite a cancelled one since', async () => {
    const tips = launch();
    awaitApproval();
    await tips.buy('small');
    refuse('user-cancelled');
    await tips.buy('small');
    unfinished = [purchase()];
    await launch().finishOutstanding();
    expect(finished).toEqual([unfinished[0].id]);
    expect(thanks).toHaveBeenCalledTimes(1);
    expect(await contactsStoreOnLaunch()).toBe(false);
  });

  test('a paid tip that could not be finished is tried again', async () => {
    unfinished = [purchase()];
    mockNative.finishTransaction.mockRejectedValueOnce(new Error('Offline'));
    mockNative.consumePurchaseAndroid.mockRejectedValueOnce(new Error('Offline'));
    const tips = launch();
    answer(unfinished[0]);
    expect(await tips.buy('small')).toBe('success');
    await settle();
    await tips.finishOutstanding();
    expect(finished).toEqual([unfinished[0].id]);
  });

  test('a tip that nobody approves is forgotten after 30 days', async () => {
    awaitApproval();
    await launch().buy('small');
    expect(await contactsStoreOnLaunch()).toBe(true);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * DAY_MS);
    expect(await contactsStoreOnLaunch()).toBe(false);
  });
});
