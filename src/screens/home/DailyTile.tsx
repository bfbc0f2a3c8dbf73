import type { ReactNode } from 'react';

export function DailyTile(): ReactNode {
  return null;
}
