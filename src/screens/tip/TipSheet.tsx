import type { ReactNode } from 'react';

export function TipSheet(): ReactNode {
  return null;
}
