export const TIP_SIZES = ['small', 'medium', 'large'] as const;
export type TipSize = (typeof TIP_SIZES)[number];

export interface Tip {
  id: TipSize;
  /** As the store writes it, in the buyer's currency. */
  price: string;
}

/** `pending`: the store awaits a parent's approval or a slow payment. */
export type TipOutcome = 'success' | 'cancelled' | 'failed' | 'pending';

export interface TipService {
  loadTips(): Promise<Tip[]>;
  buy(sizeId: TipSize): Promise<TipOutcome>;
  /** Finishes tips that were paid after their `buy` ended. It contacts the store only if one may have been. */
  finishOutstanding(): Promise<void>;
  /** Names the one listener that hears of each such tip. */
  onLateTip(listener: () => void): void;
}
