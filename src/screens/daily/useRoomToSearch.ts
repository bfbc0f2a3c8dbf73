import { type RefObject, useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { CountryListRef } from '@/components/list/CountryList';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

const ROWS_IN_VIEW = 2.5;

type OnLayout = (event: LayoutChangeEvent) => void;

/** While there is a query, scrolls just far enough to show the field and the best matches above the keyboard. */
export function useRoomToSearch(
  list: RefObject<CountryListRef | null>,
  query: string,
): { onListLayout: OnLayout; onHeaderLayout: OnLayout } {
  const { textScale } = useTheme();
  const [listHeight, setListHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  useEffect(() => {
    if (query === '') return;
    // The field ends the header.
    const fieldTop = headerHeight - size.row * textScale;
    const needed = headerHeight + ROWS_IN_VIEW * size.row * textScale - listHeight;
    list.current?.scrollToOffset({ offset: Math.max(0, Math.min(fieldTop, needed)), animated: false });
  }, [list, query, listHeight, headerHeight, textScale]);
  return {
    onListLayout: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
    onHeaderLayout: ({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height),
  };
}
