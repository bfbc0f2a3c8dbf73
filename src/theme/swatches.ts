import type { Colour } from '@/countries/types';

/** Samples of the colours that flags have. Like the flags, they are the same in both themes. */
export const swatches: Record<Colour, string> = {
  red: '#D7192D',
  orange: '#FF8200',
  yellow: '#FCD116',
  green: '#009A44',
  blue: '#1560D4',
  white: '#FFFFFF',
  black: '#000000',
};
