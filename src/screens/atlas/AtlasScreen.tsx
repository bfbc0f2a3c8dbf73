import type { ReactNode } from 'react';

export function AtlasScreen(): ReactNode {
  return null;
}
