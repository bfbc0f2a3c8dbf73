import { useAtomValue } from 'jotai';

import { countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { languageAtom } from '@/state/settings';

export function useCountryName(): (iso2: Iso2) => string {
  const language = useAtomValue(languageAtom);
  return (iso2) => countryOf(iso2).names[language];
}
