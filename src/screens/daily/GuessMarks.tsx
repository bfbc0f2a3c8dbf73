import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/text/Icon';
import { type DailyAttempt, MAX_GUESSES } from '@/features/daily/attempt';
import { size } from '@/theme/tokens';

import { useStyles } from './DailyScreen.styles';

/** A square for each guess: a cross, a tick, or still empty. The words beside it say the same. */
export function GuessMarks({ attempt: { iso2, guesses } }: { attempt: DailyAttempt }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.marks}>
      {Array.from({ length: MAX_GUESSES }, (_, index) => {
        if (!guesses[index]) return <View key={index} style={styles.mark} />;
        const right = guesses[index] === iso2;
        return (
          <View key={index} style={[styles.mark, right ? styles.solved : styles.unsolved]}>
            <Icon
              name={right ? 'checkmark' : 'close'}
              size={size.iconSmall}
              colour={right ? 'onAccent' : 'onCoral'}
            />
          </View>
        );
      })}
    </View>
  );
}
