import type { ReactNode } from 'react';

export function MindCardScreen(): ReactNode {
  return null;
}
