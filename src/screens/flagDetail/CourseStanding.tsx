import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Card } from '@/components/card/Card';
import { ProgressBar } from '@/components/stats/ProgressBar';
import { Text } from '@/components/text/Text';
import type { Iso2 } from '@/countries/types';
import type { Outlook } from '@/features/course';
import { standingOf } from '@/features/map/tiles';
import { daysAhead } from '@/i18n/days';
import { useTranslation } from '@/i18n/useTranslation';
import { cardsAtom, outlookAtom } from '@/state/courseViews';

const MEMORY_FROM = [
  [0.95, 'firm'],
  [0.8, 'good'],
  [0.55, 'wobbly'],
] as const;

function Memory({ recall, returnsIn }: Outlook): ReactNode {
  const { t } = useTranslation();
  const memory = MEMORY_FROM.find(([from]) => recall >= from)?.[1] ?? 'faded';
  return (
    <>
      <Text variant="row">{t(`detail.memory.${memory}`)}</Text>
      <ProgressBar share={recall} />
      <Text>{t('detail.nextReview', { when: daysAhead(returnsIn, t) })}</Text>
    </>
  );
}

export function CourseStanding({ iso2 }: { iso2: Iso2 }): ReactNode {
  const { t } = useTranslation();
  const card = useAtomValue(cardsAtom)[iso2];
  const outlook = useAtomValue(outlookAtom);
  return (
    <Card title={t('detail.course')} testID="course-standing">
      <Text variant="group" colour={card ? 'mintText' : 'body'}>
        {t(`map.standing.${standingOf(card)}`)}
      </Text>
      {card ? <Memory {...outlook(card)} /> : <Text>{t('detail.unmet')}</Text>}
    </Card>
  );
}
