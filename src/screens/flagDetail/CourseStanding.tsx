import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card/Card';
import { ProgressBar } from '@/components/stats/ProgressBar';
import { Text } from '@/components/text/Text';
import type { Iso2 } from '@/countries/types';
import { standingOf } from '@/features/map/tiles';
import { daysAhead } from '@/i18n/days';
import { nowAtom } from '@/state/clock';
import { cardsAtom } from '@/state/courseViews';

export function CourseStanding({ iso2 }: { iso2: Iso2 }): ReactNode {
  const { t } = useTranslation();
  const card = useAtomValue(cardsAtom)[iso2];
  const now = useAtomValue(nowAtom);
  return (
    <Card title={t('detail.course')} testID="course-standing">
      <Text variant="group" colour={card ? 'mintText' : 'body'}>
        {t(`map.standing.${standingOf(card)}`)}
      </Text>
      {card && <ProgressBar share={masteryProgress(card)} />}
      <Text>
        {card ? t('detail.nextReview', { when: daysAhead(daysUntilDue(card, now), t) }) : t('detail.unmet')}
      </Text>
    </Card>
  );
}
