import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card/Card';
import { awardsAtom } from '@/state/courseViews';

import { AwardRow } from './AwardRow';

/** What a lesson or a Fix has just earned, if anything. */
export function EarnedAwards({ ids }: { ids: string[] }): ReactNode {
  const { t } = useTranslation();
  const awards = useAtomValue(awardsAtom).filter(({ id }) => ids.includes(id));
  if (awards.length === 0) return null;
  return (
    <Card title={t('summary.awardsTitle')} testID="earned-awards">
      {awards.map((award) => (
        <AwardRow key={award.id} award={award} />
      ))}
    </Card>
  );
}
