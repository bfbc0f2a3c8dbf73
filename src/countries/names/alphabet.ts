import { countryOf } from '../catalog';
import { BUILT_NAMES } from './built';
import { perLanguage } from './perLanguage';

/** The same array on every call: copy it before changing it. */
export const countriesByName = perLanguage((language) =>
  BUILT_NAMES[language]().order.split(' ').map(countryOf),
);
