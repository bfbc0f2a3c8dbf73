import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EarnedAwards } from '@/components/awards/EarnedAwards';
import { Button } from '@/components/button/Button';
import { InSightFirst } from '@/components/later/InSightFirst';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/i18n/useTranslation';
import { send } from '@/state/course';
import { unannouncedAtom } from '@/state/courseViews';
import { rooms } from '@/theme/rooms';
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
  const styles = useStyles();
  const { tablet, largeText } = useTheme();
  const isWide = tablet && !largeText;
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
      {isWide ? (
        <Forecast />
      ) : (
        <InSightFirst room={rooms.forecast}>
          <Forecast />
        </InSightFirst>
      )}
    </View>,
  ];
  return (
    <Screen inTab widest={isWide ? size.wideColumn : undefined}>
      {isWide ? <Row>{columns}</Row> : columns}
    </Screen>
  );
}
