import { useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { EarnedAwards } from '@/components/awards/EarnedAwards';
import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { Confetti } from '@/components/feedback/Confetti';
import { Headline } from '@/components/feedback/Headline';
import { FlagRow } from '@/components/flag/FlagRow';
import { InSightFirst } from '@/components/later/InSightFirst';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Figure } from '@/components/stats/Figure';
import { Pill } from '@/components/stats/Pill';
import { Text } from '@/components/text/Text';
import { COUNTRIES } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import type { Adjustment, Summary } from '@/features/course';
import { daysAhead } from '@/i18n/days';
import { useTranslation } from '@/i18n/useTranslation';
import { send } from '@/state/course';
import { cardsAtom, flagsMetAtom, outlookAtom, planAtom } from '@/state/courseViews';
import { rooms } from '@/theme/rooms';
import { space } from '@/theme/tokens';

import { hasFallen, KnownChange } from './KnownChange';

const GREAT_FROM = 0.8;

function adjustmentKey({ param, from, to }: Adjustment): ParseKeys {
  if (param === 'newPerDay') return to > from ? 'summary.adjusted.moreNew' : 'summary.adjusted.fewerNew';
  return param === 'lessonLength' && to > from ? 'summary.adjusted.longer' : `summary.adjusted.${param}`;
}

function Adjustments({ adjustments }: Summary): ReactNode {
  const { t } = useTranslation();
  const unmet = COUNTRIES.length - useAtomValue(flagsMetAtom);
  // With hardly a new flag left, more of them a day is no news.
  const news = adjustments.filter(
    ({ param, from, to }) => param !== 'newPerDay' || unmet > Math.min(from, to),
  );
  if (news.length === 0) return null;
  return (
    <Card title={t('summary.adjustedTitle')} testID="adjustments">
      {news.map((adjustment) => (
        <Text key={adjustment.param}>{t(adjustmentKey(adjustment), { value: adjustment.to })}</Text>
      ))}
    </Card>
  );
}

/** A row for each flag that was asked. Those that the figures count wear a pill. */
function Returns({ asked, learned, mastered }: Summary): ReactNode {
  const { t } = useTranslation();
  const cards = useAtomValue(cardsAtom);
  const outlook = useAtomValue(outlookAtom);
  const soonestFirst = asked
    .flatMap((iso2) => (cards[iso2] ? { iso2, ...outlook(cards[iso2]) } : []))
    .sort((a, b) => a.returnsIn - b.returnsIn);
  const pillOf = (iso2: Iso2): ReactNode => {
    if (mastered.includes(iso2)) return <Pill tone="mint" label={t('map.standing.mastered')} />;
    return learned.includes(iso2) && <Pill tone="yellow" label={t('summary.learnedPill')} />;
  };
  return (
    <Card title={t('summary.returnsTitle')} testID="returns">
      <InSightFirst room={rooms.summary}>
        {soonestFirst.map(({ iso2, returnsIn }) => (
          <FlagRow key={iso2} iso2={iso2} trailing={pillOf(iso2)}>
            <Text variant="caption">{t('summary.returns', { when: daysAhead(returnsIn, t) })}</Text>
          </FlagRow>
        ))}
      </InSightFirst>
    </Card>
  );
}

export function LessonSummary({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { done, lessons, known } = useAtomValue(planAtom);
  const accuracy = summary.correct / Math.max(1, summary.answered);
  const knownFell = hasFallen(summary.knownBefore, known);
  const hasBadNews = knownFell || summary.adjustments.some(({ from, to }) => to < from);
  const great = accuracy >= GREAT_FROM && !hasBadNews;
  const dock = (
    <Row>
      <Button
        tone={done ? 'mint' : 'plain'}
        label={t('common.done')}
        testID="summary-done"
        onPress={() => navigation.goBack()}
      />
      {!done && (
        <Button
          label={t('summary.nextLesson')}
          testID="next-lesson"
          onPress={() => send({ type: 'startLesson' })}
        />
      )}
    </Row>
  );
  return (
    <>
      <Screen dock={dock} testID="lesson-summary">
        <Headline
          mood={great ? 'happy' : 'calm'}
          title={t(great ? 'summary.great' : 'summary.good')}
          message={done ? t('home.done') : t('home.lessons', { count: lessons })}
        />
        <KnownChange before={summary.knownBefore} />
        {knownFell && <Text centred>{t('summary.knownFell')}</Text>}
        <Row gap={space.sm}>
          <Figure
            value={t('common.percent', { value: accuracy })}
            label={t('summary.accuracy')}
            icon={{ name: 'checkmark-circle', colour: 'mintText' }}
            testID="accuracy"
          />
          <Figure
            value={summary.learned.length}
            label={t('summary.learned')}
            icon={{ name: 'flag', colour: 'coralText' }}
            testID="learned-count"
          />
          <Figure
            value={summary.mastered.length}
            label={t('summary.mastered')}
            icon={{ name: 'star', colour: 'yellowText' }}
            testID="mastered-count"
          />
        </Row>
        <EarnedAwards ids={summary.awardIds} />
        <Adjustments {...summary} />
        <Returns {...summary} />
      </Screen>
      {!hasBadNews && <Confetti />}
    </>
  );
}
