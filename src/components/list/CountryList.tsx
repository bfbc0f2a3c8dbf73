import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ComponentRef, type ReactNode, type Ref, useRef } from 'react';
import { View } from 'react-native';

import { Tappable, type TappableProps } from '@/components/button/Tappable';
import { type Room, useCountInSight } from '@/components/later/useCountInSight';
import { useSettled } from '@/components/later/useSettled';
import type { Match } from '@/countries/names';

import { useStyles } from './list.styles';
import { useTabOrder } from './useTabOrder';

export type CountryListRef = FlashListRef<Match>;

/** Two screens of rows keep a fling from meeting blank ones. */
const FAR = 1000;
/** New results start at the top; they don't follow a row that was on screen before. */
const NO_ANCHOR = { disabled: true };
/** A screenful in one pass. By default the list draws two rows at a time, and measures after each pass. */
const WHOLE_SCREEN = { initialDrawBatchSize: 30 };

interface CountryListProps extends FlashListProps<Match> {
  ref: Ref<CountryListRef>;
  data: Match[];
  searching: boolean;
  room: Room;
}

/** The rows of a search, for a `Screen` with `list`. A row answers the first tap with the keyboard open. */
export function CountryList({ data, searching, room, onLayout, ...list }: CountryListProps): ReactNode {
  const styles = useStyles();
  const frame = useRef<ComponentRef<typeof View>>(null);
  // Only the rows in sight are drawn when a list opens, at each key of a search, and when the search ends.
  const settled = useSettled(searching);
  // FlashList would draw a whole window of rows, though the header takes much of it. With none it would say "empty".
  const inSight = Math.max(1, useCountInSight(room)) * (list.numColumns ?? 1);
  useTabOrder(frame);
  return (
    <View ref={frame} style={styles.frame} onLayout={onLayout}>
      <FlashList
        data={settled || searching ? data : data.slice(0, inSight)}
        drawDistance={settled ? FAR : 0}
        maintainVisibleContentPosition={NO_ANCHOR}
        overrideProps={WHOLE_SCREEN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...list}
      />
    </View>
  );
}

export function CountryListRow({ style, ...row }: TappableProps): ReactNode {
  const styles = useStyles();
  return <Tappable style={[styles.row, style]} {...row} />;
}
