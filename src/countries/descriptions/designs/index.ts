import type { Iso2 } from '../../types';
import type { Design } from '../vocabulary';
import { AFRICA } from './africa';
import { AMERICAS } from './americas';
import { ASIA } from './asia';
import { EUROPE } from './europe';
import { OCEANIA } from './oceania';

export function designOf(iso2: Iso2): Design {
  const design = AFRICA[iso2] ?? AMERICAS[iso2] ?? ASIA[iso2] ?? EUROPE[iso2] ?? OCEANIA[iso2];
  if (!design) throw new Error(`No flag is described for the country code "${iso2}".`);
  return design;
}
