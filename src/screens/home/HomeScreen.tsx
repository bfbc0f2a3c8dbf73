import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Row';
import { TabScreen } from '@/components/layout/TabScreen';

import { DailyTile } from './DailyTile';
import { Forecast } from './Forecast';
import { NemesisTile } from './NemesisTile';
import { TodayCard } from './TodayCard';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.home')}>
      <TodayCard />
      <Row>
        <DailyTile />
        <NemesisTile />
      </Row>
      <Forecast />
    </TabScreen>
  );
}
