import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ComponentRef, type ReactNode, type Ref, useRef } from 'react';
import { View } from 'react-native';

import { Tappable, type TappableProps } from '@/components/button/Tappable';
import type { Match } from '@/countries/names';

import { useStyles } from './list.styles';
import { useDrawDistance } from './useDrawDistance';
import { useTabOrder } from './useTabOrder';

export type CountryListRef = FlashListRef<Match>;

/** New results start at the top; they don't follow a row that was on screen before. */
const NO_ANCHOR = { disabled: true };
/** A screenful in one pass. By default the list draws two rows at a time, and measures after each pass. */
const WHOLE_SCREEN = { initialDrawBatchSize: 30 };

/** The rows of a search, for a `Screen` with `list`. A row answers the first tap with the keyboard open. */
export function CountryList({
  searching,
  onLayout,
  ...list
}: FlashListProps<Match> & { ref: Ref<CountryListRef>; searching: boolean }): ReactNode {
  const styles = useStyles();
  const frame = useRef<ComponentRef<typeof View>>(null);
  const drawDistance = useDrawDistance(searching);
  useTabOrder(frame);
  return (
    <View ref={frame} style={styles.frame} onLayout={onLayout}>
      <FlashList
        drawDistance={drawDistance}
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
