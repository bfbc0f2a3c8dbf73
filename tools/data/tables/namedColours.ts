import type { Colour, Iso2 } from '@/countries/types';

/** Flags for which the measured colours are not the ones a child would name. */
export const NAMED_COLOURS: Record<Iso2, Colour[]> = {
  // A stripe on the border between two names
  AM: ['red', 'orange', 'blue'],

  // Thin or small, but among the first things anyone says about the flag
  AR: ['yellow', 'blue', 'white'],
  BR: ['yellow', 'green', 'blue', 'white'],
  CY: ['orange', 'green', 'white'],
  IN: ['orange', 'green', 'blue', 'white'],
  TM: ['red', 'green', 'white'],
  VE: ['red', 'yellow', 'blue', 'white'],
  WS: ['red', 'blue', 'white'],

  // Large coats of arms, whose colours are not the flag's
  BZ: ['red', 'blue', 'white'],
  EC: ['red', 'yellow', 'blue'],
  HT: ['red', 'blue', 'white'],
  MD: ['red', 'yellow', 'blue'],
  MX: ['red', 'green', 'white'],
  PT: ['red', 'yellow', 'green'],
  RS: ['red', 'blue', 'white'],
  SM: ['blue', 'white'],
};
