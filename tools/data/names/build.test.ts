import { BUILT_NAMES } from '@/countries/names/built';
import { LANGUAGES } from '@/countries/types';
import { builtNames } from './build';

it.each(LANGUAGES)(
  'the committed order and places in %s are current (if not, run `npm run data`)',
  (language) => {
    expect(BUILT_NAMES[language]()).toEqual(builtNames(language));
  },
);
