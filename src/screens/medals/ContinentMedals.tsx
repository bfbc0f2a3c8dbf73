import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/awards/Badge';
import { Card } from '@/components/card/Card';
import { Text } from '@/components/text/Text';
import { TIERS } from '@/features/awards/award';
import { type MedalProgress, medalProgress, nearestMedal } from '@/features/awards/medals';
import { awardsAtom, cardsAtom } from '@/state/courseViews';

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
      {continents.map((progress) => (
        <ContinentCard key={progress.continent} progress={progress} />
      ))}
    </>
  );
}
