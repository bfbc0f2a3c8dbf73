import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Card } from '@/components/card/Card';
import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { onboardedAtom } from '@/state/courseViews';

import { TransferButton } from './TransferButton';

/** Under More, and from onboarding, where there is nothing to export yet. */
export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const onboarded = useAtomValue(onboardedAtom);
  return (
    <Screen bar={<PageBar title={t(onboarded ? 'more.backup' : 'onboarding.restore')} />} testID="backup">
      {onboarded && (
        <Card title={t('backup.exportTitle')}>
          <Text>{t('backup.exportHelp')}</Text>
          <TransferButton direction="export" />
        </Card>
      )}
      <Card title={t('backup.importTitle')}>
        <Text>{t('backup.importHelp')}</Text>
        <TransferButton direction="import" tone={onboarded ? 'plain' : 'mint'} />
      </Card>
    </Screen>
  );
}
