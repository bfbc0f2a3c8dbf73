import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { translatorFor } from '@/i18n/translator';
import { TranslationContext } from '@/i18n/useTranslation';
import { languageAtom } from '@/state/settings';
import { themeAtom, ThemeContext } from '@/theme/theme';

/** Nearly every view reads the theme and the language, so they share one subscription to each. */
export function LookProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useAtomValue(languageAtom);
  return (
    <ThemeContext value={useAtomValue(themeAtom)}>
      <TranslationContext value={{ t: translatorFor(language), language }}>{children}</TranslationContext>
    </ThemeContext>
  );
}
