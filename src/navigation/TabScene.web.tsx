import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** A browser keeps other tabs in the page, where the Tab key would still reach their controls. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ display: 'flex', flex: 1, minHeight: 0, flexDirection: 'column', contentVisibility }}>
      {children}
    </div>
  );
}
