import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/awards/Badge';
import { Card } from '@/components/card/Card';
import { ProgressBar } from '@/components/stats/ProgressBar';
import { Text } from '@/components/text/Text';
import { TIERS } from '@/features/awards/award';
import { flagsForMedal, medalId, medalProgress } from '@/features/awards/medals';
import { awardsAtom, cardsAtom } from '@/state/courseViews';

import { useStyles } from './MedalsScreen.styles';

export function ContinentMedals(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cards = useAtomValue(cardsAtom);
  const awards = useAtomValue(awardsAtom);
  return medalProgress(cards).map(({ continent, mastered, total, tiers }) => {
    // A medal outlasts a lapse, so the next one is the first not yet won.
    const open = TIERS.filter(
      (tier) => !tiers.includes(tier) && !awards.some(({ id }) => id === medalId(continent, tier)),
    );
    const [next] = open;
    return (
      <Card key={continent} style={styles.medalCard} testID={`medals-${continent}`}>
        <View style={styles.heading}>
          <Text variant="row" role="heading">
            {t(`continents.${continent}`)}
          </Text>
          <Text variant="caption">{t('medals.mastered', { mastered, total })}</Text>
        </View>
        <View style={styles.medals}>
          {TIERS.map((tier) => {
            const medal = t(`awards.tiers.${tier}`);
            const locked = open.includes(tier);
            return (
              <View
                key={tier}
                accessible
                role="img"
                aria-label={locked ? t('awards.notYet', { reason: medal }) : medal}
              >
                <Badge icon="medal" colour={tier} locked={locked} />
              </View>
            );
          })}
        </View>
        <ProgressBar share={next ? mastered / flagsForMedal(next, total) : 1} />
        <Text variant="caption">
          {next
            ? t('medals.next', {
                medal: t(`awards.tiers.${next}`),
                count: flagsForMedal(next, total) - mastered,
              })
            : t('medals.allWon')}
        </Text>
      </Card>
    );
  });
}
