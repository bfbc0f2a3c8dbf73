import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Card } from '@/components/card/Card';
import type { Award } from '@/features/awards/award';
import { useTranslation } from '@/i18n/useTranslation';
import { awardsAtom } from '@/state/courseViews';

import { AwardRow } from './AwardRow';

const RAREST_FIRST: Award['kind'][] = ['medal', 'achievement', 'stamp'];

/** What has just been earned, if anything. */
export function EarnedAwards({ ids, children }: { ids: string[]; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const awards = useAtomValue(awardsAtom)
    .filter(({ id }) => ids.includes(id))
    .sort((a, b) => RAREST_FIRST.indexOf(a.kind) - RAREST_FIRST.indexOf(b.kind));
  if (awards.length === 0) return null;
  return (
    <Card title={t('summary.awardsTitle')} testID="earned-awards">
      {awards.map((award) => (
        <AwardRow key={award.id} award={award} />
      ))}
      {children}
    </Card>
  );
}
