import { atom } from 'jotai';

import type { Tip, TipOutcome, TipSize } from '@/features/tips/types';
import { i18n } from '@/i18n/translator';
import { MINUTE_MS } from '@/lib/calendar';
import { tipService } from '@/services/tips';

import { foregroundAtom } from './clock';
import { showToast, tipSheetOpenAtom, toastAtom } from './overlays';
import { store } from './store';

export { tipStandIn } from '@/services/tips';

const GIVE_UP_MS = 15_000;
/** A store that is silent for this long may never answer, and holds up the next tip no longer. */
const LET_GO_MS = 5 * MINUTE_MS;

interface TipOffer {
  status: 'waiting' | 'ready' | 'unreachable' | 'thanked';
  tips: Tip[];
}

const LOADING: TipOffer = { status: 'waiting', tips: [] };

export const hasTips = tipService !== null;

export const tipOfferAtom = atom(LOADING);

/** It outlives the sheet. `slow`: the spinner has given up, but the store still has the purchase. */
export const purchaseAtom = atom<'none' | 'waiting' | 'slow'>('none');

function orTimeout<T>(work: Promise<T>, ms: number): Promise<T | 'timeout'> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('timeout'), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** One message at a time: the thank-you replaces a toast, and does not hide a purchase that is still open. */
function announce(outcome: TipOutcome | 'timeout'): void {
  if (outcome === 'success' && store.get(tipSheetOpenAtom) && store.get(purchaseAtom) === 'none') {
    store.set(toastAtom, null);
    store.set(tipOfferAtom, { status: 'thanked', tips: [] });
  } else {
    showToast(i18n.t(`tip.outcomes.${outcome}`));
  }
}

export async function loadTips(): Promise<void> {
  if (!tipService) return;
  const thisWait = { ...LOADING };
  store.set(tipOfferAtom, thisWait);
  const tips = await orTimeout(tipService.loadTips(), GIVE_UP_MS).catch(() => 'refused');
  if (store.get(tipOfferAtom) !== thisWait) return;
  if (Array.isArray(tips)) return store.set(tipOfferAtom, { status: 'ready', tips });
  store.set(tipOfferAtom, { status: 'unreachable', tips: [] });
  showToast(i18n.t('tip.unreachable'));
}

export async function buyTip(size: TipSize): Promise<void> {
  if (store.get(purchaseAtom) === 'slow') return announce('timeout');
  if (!tipService || store.get(purchaseAtom) === 'waiting') return;
  store.set(purchaseAtom, 'waiting');
  store.set(toastAtom, null);
  // Typing a password takes longer than the spinner waits, and the purchase goes on without it.
  const giveUp = setTimeout(() => {
    store.set(purchaseAtom, 'slow');
    announce('timeout');
  }, GIVE_UP_MS);
  const outcome = tipService.buy(size).catch(() => 'failed' as const);
  await orTimeout(outcome, LET_GO_MS);
  clearTimeout(giveUp);
  store.set(purchaseAtom, 'none');
  announce(await outcome);
}

export function closeTipSheet(): void {
  store.set(tipSheetOpenAtom, false);
  store.set(tipOfferAtom, LOADING);
}

export function followTips(): void {
  const finishOutstanding = (): void => {
    // Offline this fails, and the next open tries again.
    if (store.get(foregroundAtom)) tipService?.finishOutstanding().catch(() => undefined);
  };
  tipService?.onLateTip(() => announce('success'));
  finishOutstanding();
  store.sub(foregroundAtom, finishOutstanding);
}
