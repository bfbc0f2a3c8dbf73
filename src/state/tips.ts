import { atom } from 'jotai';

import type { Tip, TipOutcome, TipSize } from '@/features/tips/types';
import { i18n } from '@/i18n/translator';
import { tipService } from '@/services/tips';

import { foregroundAtom } from './clock';
import { showToast, tipSheetOpenAtom } from './overlays';
import { store } from './store';

export { tipStandIn } from '@/services/tips';

const GIVE_UP_MS = 15_000;

interface TipOffer {
  status: 'waiting' | 'ready' | 'unreachable' | 'thanked';
  tips: Tip[];
}

const LOADING: TipOffer = { status: 'waiting', tips: [] };

export const hasTips = tipService !== null;

export const tipOfferAtom = atom(LOADING);

function orTimeout<T>(work: Promise<T>): Promise<T | 'timeout'> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('timeout'), GIVE_UP_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Shows the spinner, and returns a way to ask whether the sheet is still open on this very wait. */
function startWaiting(tips: Tip[]): () => boolean {
  const waiting: TipOffer = { status: 'waiting', tips };
  store.set(tipOfferAtom, waiting);
  return () => store.get(tipOfferAtom) === waiting;
}

function announce(outcome: TipOutcome | 'timeout'): void {
  if (outcome === 'success' && store.get(tipSheetOpenAtom)) {
    store.set(tipOfferAtom, { status: 'thanked', tips: [] });
  } else {
    showToast(i18n.t(`tip.outcomes.${outcome}`));
  }
}

export async function loadTips(): Promise<void> {
  if (!tipService) return;
  const stillWaiting = startWaiting([]);
  const tips = await orTimeout(tipService.loadTips()).catch(() => 'refused');
  if (!stillWaiting()) return;
  if (Array.isArray(tips)) return store.set(tipOfferAtom, { status: 'ready', tips });
  store.set(tipOfferAtom, { status: 'unreachable', tips: [] });
  showToast(i18n.t('tip.unreachable'));
}

export async function buyTip(size: TipSize): Promise<void> {
  const offer = store.get(tipOfferAtom);
  if (!tipService || offer.status !== 'ready') return;
  const stillWaiting = startWaiting(offer.tips);
  const purchase = tipService.buy(size);
  const outcome = await orTimeout(purchase);
  if (stillWaiting()) store.set(tipOfferAtom, offer);
  announce(outcome);
  // Typing a password takes longer than the spinner waits, and the purchase goes on without it.
  if (outcome === 'timeout') announce(await purchase);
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
