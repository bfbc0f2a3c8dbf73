import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { StudyBar } from '@/components/study/StudyBar';
import { StudySession } from '@/components/study/StudySession';
import { useSession } from '@/components/study/useSession';
import { useTranslation } from '@/i18n/useTranslation';
import type { StackRoutes } from '../routes';

import { CheckResult } from './CheckResult';
import { LessonSummary } from './LessonSummary';

/** A lesson, or a check and the lesson on what it missed. */
export function LessonScreen({ route }: NativeStackScreenProps<StackRoutes, 'Lesson'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession(route.params);
  if (!session) return null;
  const { step, feedback, summary } = session;
  if (!step)
    return session.mode === 'check' ? <CheckResult summary={summary} /> : <LessonSummary summary={summary} />;
  const total = session.length ?? 0;
  const place = {
    position: Math.min(total, summary.answered + (feedback ? 0 : 1)),
    total,
  };
  return (
    <StudySession
      session={session}
      step={step}
      position={t('lesson.spokenPosition', place)}
      bar={<StudyBar share={summary.answered / total} counter={t('lesson.position', place)} />}
    />
  );
}
