import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import type { Language } from '@/countries/types';

interface Translation {
  t: TFunction;
  language: Language;
}

export const TranslationContext = createContext<Translation | null>(null);

export function useTranslation(): Translation {
  return use(TranslationContext)!;
}
