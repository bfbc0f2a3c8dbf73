import type { ReactNode } from 'react';

import { Card } from '@/components/card/Card';
import { FocusedHeading } from '@/components/text/FocusedHeading';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { type DailyAttempt, MAX_GUESSES } from '@/features/daily/attempt';
import { spokenClue, spokenWay } from '@/features/daily/clue';
import { wayBetween } from '@/features/daily/way';
import { useTranslation } from '@/i18n/useTranslation';

import { Board } from './Board';
import { useStyles } from './DailyScreen.styles';
import { LastAnswer } from './LastAnswer';
import { useBoardWidth } from './useBoardWidth';
import { useTimeLeft } from './useTimeLeft';
import { WrongGuesses } from './WrongGuesses';

/** After each guess the heading takes the focus, and tells a screen reader the way, and what the tiles now show. */
export function PuzzleCard({ attempt }: { attempt: DailyAttempt }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const width = useBoardWidth();
  const last = attempt.guesses.at(-1);
  const title = last ? t('daily.wrong', { name: nameOf(last) }) : t('daily.prompt');
  const caption = last ? t('daily.left', { count: MAX_GUESSES - attempt.guesses.length }) : t('daily.help');
  const way = last ? spokenWay(nameOf(last), wayBetween(last, attempt.iso2), t) : '';
  const timeLeft = useTimeLeft(attempt);
  return (
    <Card style={styles.card}>
      <FocusedHeading
        key={last}
        label={[title, way, caption, spokenClue(attempt, t)].join('\n')}
        style={styles.words}
        testID="daily-status"
      >
        <Text variant="row" centred>
          {title}
        </Text>
        <Text variant="caption" centred>
          {caption}
        </Text>
      </FocusedHeading>
      <Board attempt={attempt} width={width} />
      {timeLeft && (
        <Text variant="caption" centred testID="daily-time-left">
          {timeLeft}
        </Text>
      )}
      {last ? <WrongGuesses attempt={attempt} /> : <LastAnswer before={attempt.date} />}
    </Card>
  );
}
