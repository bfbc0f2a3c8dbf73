import type { Iso2 } from '@/countries/types';

function groups(text: string): Iso2[][] {
  return text.split(',').map((group) => group.trim().split(/\s+/));
}

/** Often mixed up, though not near-identical (those are in src/countries/twins.ts). */
export const CONFUSED_PAIRS = groups(`
  AD RO, AD TD, MD RO, MD TD, BE DE, IE IT, IT MX, HU IT, BG HU, HU TJ, IR TJ, FR NL, HR NL, NL PY,
  RU SI, RU SK, RS RU, RS SK, IS NO, DK NO, FI SE, NO SE, CH DK, AT PE, AT LB, CA PE, ID SG, MC SG, PL SG, CZ PH,
  IN NE, CI NE, LR US, MY US, LR MY, CO VE, EC VE, HN NI, AR UY, CR TH, CR KP, CU CL, BD JP, BD PW, JP PW,
  TN TR, CN VN, MA VN, SO VN, FM SO, AE KW, AE SD, JO SD, KW SD, IQ SY, KE SS, KE MW, LY MW, HT LI, FJ TV,
  DZ PK, MR PK, BJ GW, BO LT, LT MM, GH ET, CM GN, GN SN, CG ML, KN TZ, CD TZ, TO WS, KG MK, AL ME, GA SL,
  AU GB, GB NZ, KN TT, TT TZ, PG TT, DO PA, NL RU, FR RU, AM CO, BY MG,
  MG OM, BJ MG, SE UA, ES PT, AT ID, MH NR
`);

/** One design in other colours, which the pictures' score, being mostly colour, misses. */
export const RECOLOURINGS = groups('BD JP PW, DK FI IS NO SE');

/** Flags that share a motif or a history, which pixels alone undervalue. */
export const FAMILIES = groups(`
  DK FI IS NO SE,
  AU FJ GB NZ TV,
  LR MY TG US,
  GR LR MY US UY,
  AE JO KW PS SD,
  EG IQ SD SY YE,
  AR GT HN NI SV UY,
  CO EC VE,
  CZ HR RS RU SI SK,
  BF BJ CG CM GN GW ML SN,
  BF BO ET GH LT MM ST,
  DZ MR MV PK TM TN TR,
  BD JP KR LA PW,
  CD CG KN NA SB TT TZ,
  GQ MZ SS VU ZA ZW,
  BS CU CZ DJ PH,
  CH DK GE TO,
  AO PG TL TT,
  GY JM TZ ZA,
  AM CO MU,
  FR NL RU,
  CR KP TH
`);
