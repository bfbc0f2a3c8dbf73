import type { TipService } from '@/features/tips/types';
import type { StandInSwitch } from '@/features/standIn';

import { StoreTips } from './storeTips';

/** Null where a build has none. */
export const tipService: TipService | null = new StoreTips();

export const tipStandIn: StandInSwitch | null = null;
