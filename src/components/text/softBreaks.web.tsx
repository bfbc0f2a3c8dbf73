import type { ReactNode } from 'react';

import { SOFT_HYPHEN } from '@/i18n/hyphenate';

const RULE = `.soft-break::before { content: '${SOFT_HYPHEN}'; content: '${SOFT_HYPHEN}' / '' }`;

/** The hyphens come from a style, so the page's text stays plain for copying, finding and speech. */
export function softBreaks(hyphenated: string): { children: ReactNode } {
  const parts = hyphenated
    .split(SOFT_HYPHEN)
    .flatMap((part, index) => (index === 0 ? part : [<span key={index} className="soft-break" />, part]));
  return {
    children: (
      <>
        <style href="soft-break" precedence="default">
          {RULE}
        </style>
        {parts}
      </>
    ),
  };
}
