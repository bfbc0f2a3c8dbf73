import { countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { useTranslation } from '@/i18n/useTranslation';

export function useCountryName(): (iso2: Iso2) => string {
  const { language } = useTranslation();
  return (iso2) => countryOf(iso2).names[language];
}
