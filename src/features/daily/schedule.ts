import type { Iso2 } from '@/countries/types';
import { type Day, DAY_MS, MINUTE_MS, utcDay } from '@/lib/calendar';

/** Never edit: a change here gives two releases different flags on one date. */
const ORDER = `
  AD AE AF AG AL AM AO AR AT AU AZ BA BB BD BE BF BG BH BI BJ BN BO BR BS BT BW BY BZ CA CD
  CF CG CH CI CL CM CN CO CR CU CV CY CZ DE DJ DK DM DO DZ EC EE EG ER ES ET FI FJ FM FR GA
  GB GD GE GH GM GN GQ GR GT GW GY HN HR HT HU ID IE IL IN IQ IR IS IT JM JO JP KE KG KH KI
  KM KN KP KR KW KZ LA LB LC LI LK LR LS LT LU LV LY MA MC MD ME MG MH MK ML MM MN MR MT MU
  MV MW MX MY MZ NA NE NG NI NL NO NP NR NZ OM PA PE PG PH PK PL PS PT PW PY QA RO RS RU RW
  SA SB SC SD SE SG SI SK SL SM SN SO SR SS ST SV SY SZ TD TG TH TJ TL TM TN TO TR TT TV TZ
  UA UG US UY UZ VA VC VE VN VU WS YE ZA ZM ZW
`;
const FLAG_COUNT = 195;

/** Shares no factor with 195, so any 195 days running reach every index once. */
const STRIDE = 121;

export function dailyFlag(day: Day): Iso2 {
  // The second remainder keeps a clock set before 1970 in range.
  const index = (((day * STRIDE) % FLAG_COUNT) + FLAG_COUNT) % FLAG_COUNT;
  return ORDER.trim().split(/\s+/)[index]!;
}

export function msUntilNextFlag(at: number): number {
  return (utcDay(at) + 1) * DAY_MS - at;
}

export function hoursAndMinutes(ms: number): { hours: number; minutes: number } {
  const minutes = Math.ceil(ms / MINUTE_MS);
  return { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
}
