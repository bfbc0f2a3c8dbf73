import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card/Card';
import { Chips } from '@/components/chips/Chips';
import { Pill } from '@/components/stats/Pill';
import { ProgressBar } from '@/components/stats/ProgressBar';
import { Text } from '@/components/text/Text';
import { COUNTRIES } from '@/countries/catalog';
import { CONTINENTS } from '@/countries/types';
import { useTranslation } from '@/i18n/useTranslation';
import { send } from '@/state/course';
import { flagsMetAtom, focusAtom, planAtom, preferencesAtom } from '@/state/courseViews';
import { useTheme } from '@/theme/theme';

import { useStyles } from './HomeScreen.styles';

const AREAS = ['world', ...CONTINENTS] as const;

/** What the learner has gained, and the part of the world that they are learning. */
export function KnownCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { known, weekGain } = useAtomValue(planAtom);
  const focus = useAtomValue(focusAtom);
  const hasMet = useAtomValue(flagsMetAtom) > 0;
  const { mindScanDone } = useAtomValue(preferencesAtom);
  const total = COUNTRIES.length;
  return (
    <Card style={styles.known}>
      <Text variant={useTheme().largeText ? 'row' : 'title'} role="heading" testID="flags-known">
        {t('home.known', { known, total })}
      </Text>
      <View style={styles.line}>
        <View style={styles.bar}>
          <ProgressBar share={known / total} />
        </View>
        {weekGain > 0 && <Pill tone="yellow" label={t('home.weekGain', { value: weekGain })} />}
      </View>
      {!hasMet && mindScanDone && <Text>{t('home.countsOnceAsked')}</Text>}
      <Text variant="caption" aria-hidden>
        {t('home.focus')}
      </Text>
      <Chips
        label={t('home.focus')}
        options={AREAS.map((value) => ({
          value,
          label: t(value === 'world' ? 'map.world' : `continents.${value}`),
        }))}
        chosen={focus.continent ?? 'world'}
        testID="start-with"
        onPress={(area) => send({ type: 'setFocus', continent: area === 'world' ? null : area })}
      />
      {focus.continent && (
        <Text testID="focus-known">
          {t('home.focusKnown', { ...focus, area: t(`continents.${focus.continent}`) })}
        </Text>
      )}
    </Card>
  );
}
