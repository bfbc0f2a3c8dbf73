import type { ReactNode } from 'react';

import { LANGUAGES } from '@/countries/types';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useTranslation } from '@/i18n/useTranslation';
import { changeSettings } from '@/state/settings';

import { Group } from './Group';
import { ChoiceRow } from './rows';

export function LanguageChoice(): ReactNode {
  const { t, language } = useTranslation();
  return (
    <Group choiceLabel={t('more.language')}>
      {LANGUAGES.map((lang) => (
        <ChoiceRow
          key={lang}
          title={LANGUAGE_NAMES[lang]}
          accessibilityLanguage={lang}
          chosen={lang === language}
          testID={`language-${lang}`}
          onPress={() => changeSettings({ lang })}
        />
      ))}
    </Group>
  );
}
