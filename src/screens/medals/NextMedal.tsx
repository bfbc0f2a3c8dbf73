import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/stats/ProgressBar';
import { Text } from '@/components/text/Text';
import type { MedalProgress } from '@/features/awards/medals';
import { useTranslation } from '@/i18n/useTranslation';
import type { TextVariant } from '@/theme/tokens';

/** How far a continent's next medal is, as a bar and in words. */
export function NextMedal({
  progress: { mastered, next },
  variant,
}: {
  progress: MedalProgress;
  variant: TextVariant;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ProgressBar share={next ? mastered / next.needed : 1} />
      <Text variant={variant}>
        {next
          ? t('medals.next', { medal: t(`awards.tiers.${next.tier}`), count: next.needed - mastered })
          : t('medals.allWon')}
      </Text>
    </>
  );
}
