import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { FlagRow } from '@/components/flag/FlagRow';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { lastGame } from '@/features/daily/attempt';
import { useTranslation } from '@/i18n/useTranslation';
import { minuteAtom, recentAttemptsAtom } from '@/state/daily';

import { useStyles } from './DailyScreen.styles';

/** A game whose time ran out shows its answer nowhere else. */
export function LastAnswer({ before }: { before: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const last = lastGame(useAtomValue(recentAttemptsAtom), before, useAtomValue(minuteAtom));
  if (!last) return null;
  return (
    <SpokenView style={styles.lastGame} testID="daily-last-answer">
      <FlagRow iso2={last.iso2}>
        <Text variant="caption">{t('daily.lastAnswer')}</Text>
      </FlagRow>
    </SpokenView>
  );
}
