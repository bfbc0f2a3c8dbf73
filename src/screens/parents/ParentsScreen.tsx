import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { tipSheetOpenAtom } from '@/state/overlays';

export function ParentsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setTipSheetOpen = useSetAtom(tipSheetOpenAtom);
  // The statement says exactly what holds, and that differs in a browser.
  const build = Platform.OS === 'web' ? 'web' : 'phone';
  const { title, ...sources } = t('parents.sources', { returnObjects: true });
  return (
    <Screen bar={<PageBar title={t('more.parents')} />}>
      <Card title={t('parents.privacy.title')}>
        <Text>{t('parents.privacy.collected')}</Text>
        <Text>{t(`parents.privacy.${build}`)}</Text>
      </Card>
      <Card title={t('parents.moving.title')}>
        <Text>{t(`parents.moving.${build}`)}</Text>
        <Button tone="plain" label={t('more.backup')} onPress={() => navigation.navigate('Backup')} />
      </Card>
      <Card title={t('parents.support.title')}>
        <Text>{t('parents.support.text')}</Text>
        <Button icon="cafe-outline" label={t('bar.tip')} onPress={() => setTipSheetOpen(true)} />
      </Card>
      <Card title={title}>
        {Object.entries(sources).map(([source, credit]) => (
          <Text key={source}>{credit}</Text>
        ))}
      </Card>
      <Text variant="caption" centred>
        {t('parents.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
