import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { LanguageChoice } from '@/components/settings/LanguageChoice';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen bar={<PageBar title={t('more.language')} />}>
      <LanguageChoice />
    </Screen>
  );
}
