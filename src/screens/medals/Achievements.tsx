import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { AwardRow } from '@/components/awards/AwardRow';
import { Card } from '@/components/card/Card';
import { ACHIEVEMENTS } from '@/features/awards/achievements';
import { useTranslation } from '@/i18n/useTranslation';
import { awardsAtom } from '@/state/courseViews';

export function Achievements(): ReactNode {
  const { t } = useTranslation();
  const awards = useAtomValue(awardsAtom);
  const earned = ACHIEVEMENTS.filter((id) => awards.some((award) => award.id === id));
  const locked = ACHIEVEMENTS.filter((id) => !earned.includes(id));
  return (
    <Card
      title={t('medals.earned', { earned: earned.length, total: ACHIEVEMENTS.length })}
      testID="achievements"
    >
      {[...earned, ...locked].map((id) => (
        <AwardRow key={id} award={{ id, kind: 'achievement' }} locked={locked.includes(id)} />
      ))}
    </Card>
  );
}
