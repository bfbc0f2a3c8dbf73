import type { Iso2 } from './types';

/** The countries with a flag story, whose text is `stories.<ISO2>`. */
export const STORY_COUNTRIES: Iso2[] =
  'AR AT AU BR BT CA CH DK DM ET GB JP KE KG KI KR LS MX NP NR PY US ZA'.split(' ');

/** The countries with a neutral line on their flag or capital, whose text is `atlasNotes.<ISO2>`. */
export const NOTED_COUNTRIES: Iso2[] = ['AF', 'BO', 'IL', 'LK', 'PS', 'ZA'];
