import type { Iso2 } from '@/countries/types';

/**
 * The best-known flags, in order. A course opens with the first fifteen, so those also differ in design
 * and cover all six continents.
 */
export const BEST_KNOWN: Iso2[] = `
  US JP GB CA FR BR DE CN IT CH ES AU KR ZA AR
  MX IN SE GR RU UA TR PT IL JM NO NL FI DK IE PL BE NZ EG AT
  CZ SA HR IS KP CU CL CO VN MA NP TH PK UY HU NG PH PS ID KE
`
  .trim()
  .split(/\s+/);

/**
 * For the rest: how much better (or worse) a flag is known than its country's size suggests, in powers
 * of ten. Football, holidays, the news and a striking design all help; a plain tricolour does not.
 */
export const FAME: [bonus: number, countries: string][] = [
  [4.8, 'VA'],
  [2.4, 'MC SM'],
  [1.5, 'AD AL BB CY LB LI MT'],
  [1.2, 'BA BT EE GE LU ME MK PA SC'],
  [0.8, 'BS CM CR DO EC FJ GH LT LV MV PY QA RS SI SK SN TN VE'],
  [0.4, 'AE AF AM BG BO BY DZ HN HT IQ IR MD MG MN PE RO SG SO SY'],
  [-0.5, 'AO BD BF CD ET GN MM SD TM TZ UG UZ ZM'],
];
