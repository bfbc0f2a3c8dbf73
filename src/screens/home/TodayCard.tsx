import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { Row } from '@/components/layout/Row';
import { Figure } from '@/components/stats/Figure';
import { Icon } from '@/components/text/Icon';
import { SpokenView } from '@/components/text/SpokenView';
import { Text } from '@/components/text/Text';
import { COUNTRIES } from '@/countries/catalog';
import type { CardState, DayPlan } from '@/features/course';
import { daysAhead } from '@/i18n/days';
import { useTranslation } from '@/i18n/useTranslation';
import { cardsAtom, focusAtom, planAtom } from '@/state/courseViews';
import { size, space } from '@/theme/tokens';

import { useStyles } from './HomeScreen.styles';

const LONG_ABSENCE_DAYS = 7;

function wordsFor(plan: DayPlan, cards: CardState[], t: TFunction): { title: string; message: string } {
  if (!plan.done) {
    const lessons = t('home.lessons', { count: plan.lessons });
    return plan.daysAway >= LONG_ABSENCE_DAYS
      ? { title: t('home.welcomeBack'), message: `${t('home.welcomeBackMessage')} ${lessons}` }
      : { title: t('home.today'), message: lessons };
  }
  if (cards.length === 0) return { title: t('home.today'), message: t('home.noNewPlanned') };
  const next = plan.nextReturn;
  const allMastered = cards.filter(({ stage }) => stage === 'mastered').length === COUNTRIES.length;
  return {
    title: t(allMastered ? 'home.allMastered' : 'home.done'),
    message: next ? t('home.nextReturn', { count: next.count, when: daysAhead(next.inDays, t) }) : '',
  };
}

function GoalMarks({ goal, lessons }: DayPlan): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const done = goal - lessons;
  return (
    <SpokenView
      role="img"
      aria-label={t('home.goalMarks', { done, total: goal })}
      style={styles.marks}
      testID="goal"
    >
      {Array.from({ length: goal }, (_, index) => (
        <View key={index} style={[styles.mark, index < done && styles.filled]}>
          {index < done && <Icon name="checkmark" size={size.iconSmall} colour="onAccent" />}
        </View>
      ))}
    </SpokenView>
  );
}

/** The day's goal. Once it is met, whatever is left is offered and never owed. */
export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const plan = useAtomValue(planAtom);
  const focus = useAtomValue(focusAtom);
  const cards = Object.values(useAtomValue(cardsAtom));
  const { title, message } = wordsFor(plan, cards, t);
  const hasWork = plan.due + plan.newLeft > 0;
  const start = (type: 'startLesson' | 'learnMore') => (): void => navigation.navigate('Lesson', { type });
  return (
    <Card testID={plan.done ? 'plan-done' : 'plan-open'}>
      <View style={styles.heading}>
        <View style={styles.line}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {plan.goal > 0 && <GoalMarks {...plan} />}
        </View>
        <Text>{message}</Text>
      </View>
      {hasWork && plan.done && <Text variant="row">{t('home.more')}</Text>}
      {hasWork && (
        <Row gap={space.sm}>
          <Figure sunken value={plan.due} label={t('home.due')} testID="due-count" />
          <Figure sunken value={plan.newLeft} label={t('home.new')} testID="new-count" />
        </Row>
      )}
      {plan.newPaused && !plan.done && <Text>{t('home.newPaused')}</Text>}
      {focus.unmet === 0 && cards.length < COUNTRIES.length && <Text>{t('home.focusMet')}</Text>}
      {!plan.done && (
        <Button icon="play" label={t('home.start')} testID="start-lesson" onPress={start('startLesson')} />
      )}
      {plan.done && cards.length > 0 && (
        <Button
          tone="plain"
          label={t(hasWork ? 'home.oneMore' : 'home.practise')}
          testID="start-lesson"
          onPress={start('startLesson')}
        />
      )}
      {plan.done && focus.canMeetMore && (
        <Button
          tone={hasWork ? 'plain' : 'mint'}
          label={t('home.learnMore')}
          testID="learn-more"
          onPress={start('learnMore')}
        />
      )}
    </Card>
  );
}
