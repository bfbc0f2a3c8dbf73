import type { ReactNode } from 'react';

export function MedalsScreen(): ReactNode {
  return null;
}
