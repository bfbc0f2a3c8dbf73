import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Under a card, a screen loses its layout: the atlas would find its rows of no height, and draw all 195. */
export const PRESENTATION = 'transparentModal';

/** Hides a tab or a screen that is not in front, also from the Tab key, and keeps its layout for its return. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ display: 'flex', flex: 1, minHeight: 0, flexDirection: 'column', contentVisibility }}>
      {children}
    </div>
  );
}
