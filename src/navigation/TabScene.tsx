import type { ReactNode } from 'react';

export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
