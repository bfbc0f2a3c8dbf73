import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Tile } from '@/components/card/Tile';
import { isFinished, isUnderWay, MAX_GUESSES } from '@/features/daily/attempt';
import { useTranslation } from '@/i18n/useTranslation';
import { Board } from '@/screens/daily/Board';
import { useTimeLeft } from '@/screens/daily/useTimeLeft';
import { currentAttemptAtom, nextFlagInAtom } from '@/state/daily';
import { flagBox } from '@/theme/tokens';

export function DailyTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAtomValue(currentAttemptAtom);
  const nextFlagIn = useAtomValue(nextFlagInAtom);
  const timeLeft = useTimeLeft(attempt);
  const toPlay = isUnderWay(attempt)
    ? [t('daily.left', { count: MAX_GUESSES - attempt.guesses.length }), timeLeft].join('\n')
    : t('daily.invite');
  return (
    <Tile
      title={t('daily.title')}
      caption={isFinished(attempt) ? t('daily.next', nextFlagIn) : toPlay}
      picture={<Board attempt={attempt} width={flagBox.medium.width} still />}
      testID="open-daily"
      onPress={() => navigation.navigate('Daily')}
    />
  );
}
