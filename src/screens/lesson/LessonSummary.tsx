import { useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EarnedAwards } from '@/components/awards/EarnedAwards';
import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { Confetti } from '@/components/feedback/Confetti';
import { Headline } from '@/components/feedback/Headline';
import { FlagRow } from '@/components/flag/FlagRow';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Figure } from '@/components/stats/Figure';
import { Pill } from '@/components/stats/Pill';
import { Text } from '@/components/text/Text';
import { COUNTRIES } from '@/countries/catalog';
import type { Adjustment, Summary } from '@/features/course';
import { daysAhead } from '@/i18n/days';
import { nowAtom } from '@/state/clock';
import { send } from '@/state/course';
import { cardsAtom, flagsMetAtom, planAtom } from '@/state/courseViews';
import { space } from '@/theme/tokens';

const GREAT_FROM = 0.8;

function adjustmentKey({ param, from, to }: Adjustment): ParseKeys {
  return `summary.adjusted.${param === 'newPerDay' ? (to > from ? 'moreNew' : 'fewerNew') : param}`;
}

function Adjustments({ summary: { adjustments, offeredLength } }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const allMet = useAtomValue(flagsMetAtom) === COUNTRIES.length;
  // With no new flag left, more of them a day is no news.
  const news = adjustments.filter(({ param }) => !allMet || param !== 'newPerDay');
  if (news.length === 0 && offeredLength === null) return null;
  return (
    <Card title={t('summary.adjustedTitle')} testID="adjustments">
      {news.map((adjustment) => (
        <Text key={adjustment.param}>{t(adjustmentKey(adjustment), { value: adjustment.to })}</Text>
      ))}
      {offeredLength !== null && (
        <>
          <Text>{t('summary.offerLength', { value: offeredLength })}</Text>
          <Button
            tone="plain"
            label={t('summary.takeLength')}
            onPress={() => send({ type: 'takeOfferedLength' })}
          />
        </>
      )}
    </Card>
  );
}

function Returns({ summary: { asked, learned } }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const cards = useAtomValue(cardsAtom);
  const now = useAtomValue(nowAtom);
  const soonestFirst = asked.flatMap((iso2) => cards[iso2] ?? []).sort((a, b) => a.dueAt - b.dueAt);
  return (
    <Card title={t('summary.returnsTitle')}>
      {soonestFirst.map((card) => (
        <FlagRow
          key={card.iso2}
          iso2={card.iso2}
          trailing={learned.includes(card.iso2) && <Pill tone="yellow" label={t('summary.new')} />}
        >
          <Text variant="caption">
            {t('summary.returns', { when: daysAhead(daysUntilDue(card, now), t) })}
          </Text>
        </FlagRow>
      ))}
    </Card>
  );
}

export function LessonSummary({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { done } = useAtomValue(planAtom);
  const accuracy = summary.correct / Math.max(1, summary.answered);
  const great = accuracy >= GREAT_FROM;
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
          message={t(done ? 'summary.planDone' : 'summary.planOpen')}
        />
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
          />
          <Figure
            value={summary.mastered.length}
            label={t('summary.mastered')}
            icon={{ name: 'star', colour: 'yellowText' }}
          />
        </Row>
        <EarnedAwards ids={summary.awardIds} />
        <Adjustments summary={summary} />
        <Returns summary={summary} />
      </Screen>
      <Confetti />
    </>
  );
}
