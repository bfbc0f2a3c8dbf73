import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import type { DailyAttempt } from '@/features/daily/attempt';

import { useStyles } from './DailyScreen.styles';
import { WayToAnswer } from './WayToAnswer';

/** The newest first, next to the board. */
export function WrongGuesses({ attempt }: { attempt: DailyAttempt }): ReactNode {
  const styles = useStyles();
  const nameOf = useCountryName();
  return [...attempt.guesses].reverse().map((guess) => (
    <View key={guess} style={styles.guess}>
      <Text aria-hidden colour="heading" style={styles.guessName}>
        {nameOf(guess)}
      </Text>
      <WayToAnswer from={guess} to={attempt.iso2} />
    </View>
  ));
}
