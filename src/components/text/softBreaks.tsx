import type { ReactNode } from 'react';

/** What draws a text that has soft hyphens. They are kept from the screen reader, which may pause at each. */
export function softBreaks(
  hyphenated: string,
  plain: string,
): { children: ReactNode; 'aria-label'?: string } {
  return { children: hyphenated, 'aria-label': plain };
}
