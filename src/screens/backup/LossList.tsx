import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { countLost, type Loss, LOST_DOCUMENTS, LOST_RECORDS } from '@/features/backup/losses';
import { useTranslation } from '@/i18n/useTranslation';

import { useStyles } from './backup.styles';

/** A line for each kind of thing that damage has cost. */
export function LossList({ losses }: { losses: Loss[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLost = (kind: Loss['of']): boolean => losses.some(({ of }) => of === kind);
  const counted = LOST_RECORDS.filter(isLost).map((kind) => {
    const [what, value] = [t(`faults.lost.${kind}`), countLost(losses.filter(({ of }) => of === kind))];
    return value === null ? t('faults.lost.uncounted', { what }) : t('faults.lost.counted', { what, value });
  });
  const named = LOST_DOCUMENTS.filter(isLost).map((kind) => t(`faults.lost.${kind}`));
  return (
    <View style={styles.losses} testID="losses">
      {[...counted, ...named].map((line) => (
        <Text key={line} colour="heading">
          {line}
        </Text>
      ))}
    </View>
  );
}
