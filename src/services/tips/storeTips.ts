import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import { TIP_SIZES, type Tip, type TipOutcome, type TipService, type TipSize } from '@/features/tips/types';

import { markEnded, markOutstanding, outstandingTips } from './outstanding';

const productIdOf = (size: TipSize): string => `app.flaglearning.tip.${size}`;

const AWAITING_PAYMENT = [ErrorCode.Pending, ErrorCode.DeferredPayment];

/** The store may have taken the money all the same. */
const UNCERTAIN = [
  ErrorCode.AlreadyOwned,
  ErrorCode.Interrupted,
  ErrorCode.NetworkError,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
  ErrorCode.Unknown,
];

interface OpenPurchase {
  productId: string;
  resolve: (outcome: TipOutcome) => void;
}

/** Tips through the App Store or Google Play. Nothing is unlocked, so no receipt is checked or sent anywhere. */
export class StoreTips implements TipService {
  private listening = false;
  private open: OpenPurchase | null = null;
  private lateListener: (() => void) | null = null;
  /** A purchase can arrive both as an event and in the list of unfinished ones. */
  private readonly finished = new Set<string>();

  async loadTips(): Promise<Tip[]> {
    await this.connect();
    // Google Play won't sell a size again until its last purchase is finished.
    await this.finishPaid().catch(console.warn);
    const products = await fetchProducts({ skus: TIP_SIZES.map(productIdOf), type: 'in-app' });
    return TIP_SIZES.map((id) => {
      const product = products?.find((offered) => offered.id === productIdOf(id));
      if (!product) throw new Error(`The store does not offer ${productIdOf(id)}`);
      return { id, price: product.displayPrice };
    });
  }

  async buy(sizeId: TipSize): Promise<TipOutcome> {
    const productId = productIdOf(sizeId);
    try {
      await this.connect();
      markOutstanding(productId);
    } catch {
      return 'failed';
    }
    return new Promise((resolve) => {
      const purchase = { productId, resolve };
      this.open = purchase;
      // The outcome comes as an event. A refusal can also, or only, reject the request.
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: productId }, google: { skus: [productId] } },
      }).catch((error: { code?: ErrorCode }) => {
        if (this.open === purchase) this.refused(error.code);
      });
    });
  }

  async finishOutstanding(): Promise<void> {
    if (outstandingTips().length === 0) return;
    await this.connect();
    await this.finishPaid();
  }

  onLateTip(listener: () => void): void {
    this.lateListener = listener;
  }

  private async connect(): Promise<void> {
    if (!this.listening) {
      this.listening = true;
      purchaseUpdatedListener((purchase) => void this.received(purchase));
      purchaseErrorListener(({ code }) => this.refused(code));
    }
    if (!(await initConnection())) throw new Error('The store refused the connection');
  }

  private async finishPaid(): Promise<void> {
    // StoreKit leaves consumables out of the available purchases.
    const unfinished: Purchase[] = await (Platform.OS === 'ios'
      ? getPendingTransactionsIOS()
      : getAvailablePurchases());
    for (const purchase of unfinished) {
      if (purchase.purchaseState === 'purchased') await this.received(purchase);
    }
  }

  private async received(purchase: Purchase): Promise<void> {
    const awaited = this.open?.productId === purchase.productId;
    if (purchase.purchaseState !== 'purchased') {
      if (awaited) this.close('pending');
      return;
    }
    if (this.finished.has(purchase.id)) return;
    this.finished.add(purchase.id);
    if (awaited) this.close('success');
    try {
      await finishTransaction({ purchase, isConsumable: true });
      markEnded(purchase.productId);
      if (!awaited) this.lateListener?.();
    } catch {
      // It stays outstanding, and is tried again on the next open.
      this.finished.delete(purchase.id);
    }
  }

  private refused(code: ErrorCode = ErrorCode.Unknown): void {
    if (!this.open) return;
    if (AWAITING_PAYMENT.includes(code)) return this.close('pending');
    if (!UNCERTAIN.includes(code)) markEnded(this.open.productId);
    this.close(code === ErrorCode.UserCancelled ? 'cancelled' : 'failed');
  }

  private close(outcome: TipOutcome): void {
    this.open?.resolve(outcome);
    this.open = null;
  }
}
