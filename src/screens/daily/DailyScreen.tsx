import type { ReactNode } from 'react';

export function DailyScreen(): ReactNode {
  return null;
}
