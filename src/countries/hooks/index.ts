import type { ParseKeys, TFunction } from 'i18next';

import type { FlagPart, Iso2 } from '../types';
import { HOOK_PARTS } from './parts';

/** One sentence that ties something on the flag to its country. */
export function hookOf(iso2: Iso2, t: TFunction): string {
  return t(`hooks.${iso2}` as ParseKeys);
}

/** Null where the hook is about the whole flag. */
export function hookPart(iso2: Iso2): FlagPart | null {
  return HOOK_PARTS[iso2] ?? null;
}
