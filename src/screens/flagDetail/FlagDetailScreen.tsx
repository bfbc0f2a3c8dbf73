import type { ReactNode } from 'react';

export function FlagDetailScreen(): ReactNode {
  return null;
}
