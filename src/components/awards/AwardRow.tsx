import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FlagRow } from '@/components/flag/FlagRow';
import type { IconName } from '@/components/text/Icon';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import type { Achievement } from '@/features/awards/achievements';
import type { Prize } from '@/features/awards/awards';
import { useTranslation } from '@/i18n/useTranslation';

import { useStyles } from './awards.styles';
import { Badge } from './Badge';

const ICONS: Record<string, IconName> = {
  firstLesson: 'footsteps',
  perfectLesson: 'sparkles',
  learned25: 'flag',
  learned100: 'airplane',
  learnedAll: 'earth',
  firstMastered: 'sunny',
  mastered50: 'ribbon',
  masteredAll: 'trophy',
  everyContinent: 'compass',
  streak7: 'flame',
  streak30: 'calendar',
  pairMended: 'eye',
  nemesisBeaten: 'shield-checkmark',
} satisfies Record<Achievement, IconName>;

interface AwardRowProps {
  award: Prize;
  /** Not earned yet. */
  locked?: boolean;
}

/** A medal, an achievement or a stamp, with what it is for. */
export function AwardRow({ award: { id, tier, continent, iso2 }, locked }: AwardRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (iso2) {
    return (
      <FlagRow iso2={iso2}>
        <Text variant="caption">{t('awards.stamp')}</Text>
      </FlagRow>
    );
  }
  const title = tier ? t(`awards.tiers.${tier}`) : t(`awards.achievements.${id as Achievement}.title`);
  const reason = continent
    ? t(`continents.${continent}`)
    : t(`awards.achievements.${id as Achievement}.description`);
  return (
    <SpokenView style={styles.row}>
      <Badge icon={ICONS[id] ?? 'medal'} colour={tier ?? 'mint'} locked={locked} />
      <View style={styles.words}>
        <Text variant="row">{title}</Text>
        <Text variant="caption">{locked ? t('awards.notYet', { reason }) : reason}</Text>
      </View>
    </SpokenView>
  );
}
