import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/awards/Badge';
import { Card } from '@/components/card/Card';
import { InSightFirst } from '@/components/later/InSightFirst';
import { Text } from '@/components/text/Text';
import { TIERS } from '@/features/awards/award';
import { type MedalProgress, medalProgress, nearestMedal } from '@/features/awards/medals';
import { useTranslation } from '@/i18n/useTranslation';
import { awardsAtom, cardsAtom } from '@/state/courseViews';
import { rooms } from '@/theme/rooms';

import { useStyles } from './MedalsScreen.styles';
import { NearestMedal } from './NearestMedal';
import { NextMedal } from './NextMedal';

function ContinentCard({ progress }: { progress: MedalProgress }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { continent, mastered, total, tiers } = progress;
  return (
    <Card style={styles.medalCard} testID={`medals-${continent}`}>
      <View style={styles.heading}>
        <Text variant="row" role="heading">
          {t(`continents.${continent}`)}
        </Text>
        <Text variant="caption">{t('medals.mastered', { mastered, total })}</Text>
      </View>
      <View style={styles.medals}>
        {TIERS.map((tier) => {
          const medal = t(`awards.tiers.${tier}`);
          const locked = !tiers.includes(tier);
          const label = locked ? t('awards.notYet', { reason: medal }) : medal;
          return <Badge key={tier} icon="medal" colour={tier} locked={locked} label={label} />;
        })}
      </View>
      <NextMedal progress={progress} variant="caption" />
    </Card>
  );
}

export function ContinentMedals(): ReactNode {
  const continents = medalProgress(useAtomValue(cardsAtom), useAtomValue(awardsAtom));
  const nearest = nearestMedal(continents);
  return (
    <>
      {nearest && <NearestMedal progress={nearest} />}
      <InSightFirst room={rooms.medals}>
        {continents.map((progress) => (
          <ContinentCard key={progress.continent} progress={progress} />
        ))}
      </InSightFirst>
    </>
  );
}
