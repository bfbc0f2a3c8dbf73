import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { Headline } from '@/components/feedback/Headline';
import { FlagRow } from '@/components/flag/FlagRow';
import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { type DailyAttempt, MAX_GUESSES } from '@/features/daily/attempt';
import { useTranslation } from '@/i18n/useTranslation';
import { nextFlagInAtom } from '@/state/daily';
import { shareDaily } from '@/state/sharing';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

import { Board } from './Board';
import { useStyles } from './DailyScreen.styles';
import { GuessMarks } from './GuessMarks';
import { useBoardWidth } from './useBoardWidth';
import { WayToAnswer } from './WayToAnswer';

/** `newFlag` leads to the next flag, if it has come already. */
export function DailyResult({ attempt, newFlag }: { attempt: DailyAttempt; newFlag: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  const nameOf = useCountryName();
  const width = useBoardWidth();
  const nextFlagIn = useAtomValue(nextFlagInAtom);
  const { iso2, guesses, solved } = attempt;
  const ink = solved ? 'onAccent' : 'onCoral';
  const dock = (
    <>
      {newFlag}
      <Button
        icon="share-social"
        label={t('common.share')}
        testID="share-daily"
        onPress={() => shareDaily(attempt)}
      />
    </>
  );
  return (
    <Screen
      bar={<PageBar title={t('daily.title')} />}
      dock={dock}
      widest={size.studyColumn}
      testID="daily-result"
    >
      <Headline
        mood={solved ? 'happy' : 'calm'}
        title={t(solved ? 'daily.solved' : 'daily.unsolved')}
        message={newFlag ? undefined : t('daily.next', nextFlagIn)}
      />
      <Card style={[styles.card, solved ? styles.solved : styles.unsolved]}>
        <Board attempt={attempt} width={width} />
        <Text variant={largeText ? 'row' : 'title'} colour={ink} centred testID="daily-answer">
          {nameOf(iso2)}
        </Text>
        <GuessMarks attempt={attempt} />
      </Card>
      <Card
        title={
          solved ? t('daily.solvedIn', { guess: guesses.length, total: MAX_GUESSES }) : t('daily.guesses')
        }
        testID="daily-guesses"
      >
        {guesses.map((guess) => (
          <FlagRow
            key={guess}
            iso2={guess}
            trailing={
              guess === iso2 ? (
                <Icon name="checkmark-circle" colour="mintText" />
              ) : (
                <WayToAnswer from={guess} to={iso2} />
              )
            }
          />
        ))}
      </Card>
    </Screen>
  );
}
