import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Button } from '@/components/button/Button';
import { Headline } from '@/components/feedback/Headline';
import { NemesisList } from '@/components/flag/NemesisList';
import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { screenReaderAtom } from '@/state/appearance';
import { nemesisAtom } from '@/state/courseViews';

export function NemesisScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screenReader = useAtomValue(screenReaderAtom);
  const bar = <PageBar title={t('nemesis.title')} />;
  if (useAtomValue(nemesisAtom).length === 0) {
    return (
      <Screen bar={bar} testID="nemesis">
        <Headline mood="happy" title={t('nemesis.none')} message={t('nemesis.noneHelp')} />
      </Screen>
    );
  }
  const dock = (
    <Button
      icon="stopwatch"
      label={t('nemesis.startFix')}
      testID="start-fix"
      onPress={() => navigation.navigate('Fix', { timed: true })}
    />
  );
  return (
    <Screen bar={bar} dock={dock} testID="nemesis">
      <NemesisList />
      <Text centred>{t('nemesis.help')}</Text>
      {screenReader && (
        <Button
          tone="plain"
          label={t('nemesis.startUntimed')}
          testID="start-untimed-fix"
          onPress={() => navigation.navigate('Fix', { timed: false })}
        />
      )}
    </Screen>
  );
}
