import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Flag } from '@/components/flag/Flag';
import { useSettled } from '@/components/later/useSettled';
import { type DailyAttempt, isFinished } from '@/features/daily/attempt';
import { revealedTiles } from '@/features/daily/tiles';
import { line } from '@/theme/tokens';

import { useStyles } from './Board.styles';
import { COLUMNS, Cover, ROWS } from './Cover';

interface BoardProps {
  attempt: DailyAttempt;
  width: number;
  /** Open tiles are simply gone, so that Home never animates. */
  still?: boolean;
}

/** The flag under six tiles. The board is one shape for every flag, so it gives none away. */
export function Board({ attempt, width, still }: BoardProps): ReactNode {
  const styles = useStyles();
  const playing = !isFinished(attempt);
  // A flag that is wholly covered loads after the first frame, in time for the first guess.
  const settled = useSettled();
  const allShut = attempt.guesses.length === 0;
  const side = Math.floor((width - line.thin) / COLUMNS);
  const box = { width: COLUMNS * side + line.thin, height: ROWS * side + line.thin };
  return (
    // The key brings a new day's flag in under tiles that are already shut.
    <View key={attempt.date} aria-hidden style={[box, playing && styles.ground]} testID="board">
      {(!allShut || settled) && (
        <View style={allShut && styles.unseen}>
          <Flag iso2={attempt.iso2} box={box} asked={playing} />
        </View>
      )}
      {revealedTiles(attempt).map(
        (open, index) =>
          !(open && still) && <Cover key={index} index={index} side={side} open={open} flips={!playing} />,
      )}
    </View>
  );
}
