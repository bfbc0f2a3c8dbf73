import { useAtomValue } from 'jotai';
import { type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EarnedAwards } from '@/components/awards/EarnedAwards';
import { Button } from '@/components/button/Button';
import { Row } from '@/components/layout/Row';
import { TabScreen } from '@/components/layout/TabScreen';
import { send } from '@/state/course';
import { unannouncedAtom } from '@/state/courseViews';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

import { CheckCard } from './CheckCard';
import { DailyTile } from './DailyTile';
import { Forecast } from './Forecast';
import { useStyles } from './HomeScreen.styles';
import { KnownCard } from './KnownCard';
import { NemesisTile } from './NemesisTile';
import { TodayCard } from './TodayCard';

/** What was earned in a lesson that was left before its summary. */
function LateAwards(): ReactNode {
  const { t } = useTranslation();
  const ids = useAtomValue(unannouncedAtom);
  if (ids.length === 0) return null;
  return (
    <EarnedAwards ids={ids}>
      <Button
        tone="yellow"
        label={t('study.gotIt')}
        testID="awards-seen"
        onPress={() => send({ type: 'awardsSeen' })}
      />
    </EarnedAwards>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tablet, largeText } = useTheme();
  // On a phone it is out of sight, so start-up does not wait for it.
  const hasForecast = useDeferredValue(true, tablet);
  const columns = [
    <View key="course" style={styles.column}>
      <KnownCard />
      <TodayCard />
      <LateAwards />
    </View>,
    <View key="more" style={styles.column}>
      <Row>
        <DailyTile />
        <NemesisTile />
      </Row>
      <CheckCard />
      {hasForecast && <Forecast />}
    </View>,
  ];
  const isWide = tablet && !largeText;
  return (
    <TabScreen title={t('tabs.home')} widest={isWide ? size.wideColumn : undefined}>
      {isWide ? <Row>{columns}</Row> : columns}
    </TabScreen>
  );
}
