import * as v from 'valibot';

import { isIso2 } from './catalog';
import { CONTINENTS } from './types';

export const Iso2Schema = v.pipe(
  v.string(),
  v.check((text) => isIso2(text), 'Unknown country'),
);
export const ContinentSchema = v.picklist(CONTINENTS);
