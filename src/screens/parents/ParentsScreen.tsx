import type { ReactNode } from 'react';

export function ParentsScreen(): ReactNode {
  return null;
}
