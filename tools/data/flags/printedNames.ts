import type { Iso2 } from '@/countries/types';

/** A line through printed words, as an SVG path in the picture's pixels, and the letters' room around it. */
export interface Inscription {
  path: string;
  thickness: number;
}

function ring(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0a${radius} ${radius} 0 0 1 ${-2 * radius} 0`;
}

/** Where a flag spells out its country, in any script, large enough to read on a tablet. */
export const PRINTED_NAMES: Record<Iso2, Inscription> = {
  AF: { path: 'M415 498Q480 548 545 498', thickness: 30 },
  BN: { path: 'M420 345Q480 385 540 345', thickness: 28 },
  BO: { path: 'M435 328A35 53 0 0 1 504 328', thickness: 12 },
  CR: { path: 'M258 264Q288 244 319 264', thickness: 9 },
  DO: { path: 'M444 364Q480 376 516 364', thickness: 16 },
  EG: { path: 'M428 402Q480 418 532 402', thickness: 20 },
  NI: { path: ring(480, 288, 82), thickness: 18 },
  PY: { path: 'M436 292A52 52 0 1 1 524 292', thickness: 17 },
  SV: { path: ring(480, 274, 80), thickness: 17 },
};
