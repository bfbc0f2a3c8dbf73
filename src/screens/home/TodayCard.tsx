import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { Row } from '@/components/layout/Row';
import { Figure } from '@/components/stats/Figure';
import { Text } from '@/components/text/Text';
import { COUNTRIES } from '@/countries/catalog';
import type { DayPlan } from '@/features/course';
import { daysAhead } from '@/i18n/days';
import { flagsMetAtom, planAtom } from '@/state/courseViews';
import { space } from '@/theme/tokens';

import { useStyles } from './HomeScreen.styles';

const LONG_ABSENCE_DAYS = 7;

function wordsFor(plan: DayPlan, met: number, t: TFunction): { title: string; message: string } {
  if (!plan.done) {
    return plan.daysAway >= LONG_ABSENCE_DAYS
      ? { title: t('home.welcomeBack'), message: t('home.welcomeBackMessage') }
      : { title: t('home.today'), message: t('home.lessons', { count: plan.lessons }) };
  }
  if (met === 0) return { title: t('home.today'), message: t('home.noNewPlanned') };
  const next = plan.nextReturn;
  const done = next?.inDays === 0 ? 'home.doneForNow' : 'home.done';
  return {
    title: t(plan.allMastered ? 'home.allMastered' : done),
    message: next ? t('home.nextReturn', { count: next.count, when: daysAhead(next.inDays, t) }) : '',
  };
}

export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const plan = useAtomValue(planAtom);
  const met = useAtomValue(flagsMetAtom);
  const { title, message } = wordsFor(plan, met, t);
  const startLesson = (): void => navigation.navigate('Lesson', { start: 'startLesson' });
  return (
    <Card testID={plan.done ? 'plan-done' : 'plan-open'}>
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text>{message}</Text>
      </View>
      {plan.done ? (
        <>
          {met < COUNTRIES.length && (
            <Button
              label={t('home.learnMore')}
              testID="learn-more"
              onPress={() => navigation.navigate('Lesson', { start: 'learnMore' })}
            />
          )}
          {met > 0 && (
            <Button tone="plain" label={t('home.practise')} testID="start-lesson" onPress={startLesson} />
          )}
        </>
      ) : (
        <>
          <Row gap={space.sm}>
            <Figure sunken value={plan.due} label={t('home.due')} testID="due-count" />
            <Figure sunken value={plan.newLeft} label={t('home.new')} testID="new-count" />
          </Row>
          {plan.newPaused && <Text>{t('home.newPaused')}</Text>}
          <Button icon="play" label={t('home.start')} testID="start-lesson" onPress={startLesson} />
        </>
      )}
    </Card>
  );
}
