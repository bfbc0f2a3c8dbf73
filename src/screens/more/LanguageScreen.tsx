import type { ReactNode } from 'react';

import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { LanguageChoice } from '@/components/settings/LanguageChoice';
import { useTranslation } from '@/i18n/useTranslation';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen bar={<PageBar title={t('more.language')} />}>
      <LanguageChoice />
    </Screen>
  );
}
