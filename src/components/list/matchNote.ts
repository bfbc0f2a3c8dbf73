import type { TFunction } from 'i18next';

import type { Match } from '@/countries/names';
import type { Language } from '@/countries/types';

/** Why a row is listed, where its name does not show that. */
export function matchNote({ by, country }: Match, language: Language, t: TFunction): string | undefined {
  if (by === 'capital') return t('atlas.byCapital', { name: country.capital[language] });
  return by === 'loose' ? t('atlas.didYouMean') : undefined;
}
