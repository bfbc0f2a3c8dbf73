import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';

import { StudyBar } from '@/components/study/StudyBar';
import { StudySession } from '@/components/study/StudySession';
import { useCountdown } from '@/components/study/useCountdown';
import { useSession } from '@/components/study/useSession';
import { useTranslation } from '@/i18n/useTranslation';
import type { StackRoutes } from '../routes';
import { foregroundAtom } from '@/state/clock';
import { send } from '@/state/course';
import { awaitsContinue } from '@/state/session';

import { FixResult } from './FixResult';

const START = { type: 'startFix' } as const;
const FIX_SECONDS = 60;
const UNTIMED_QUESTIONS = 15;

export function FixScreen({ route }: NativeStackScreenProps<StackRoutes, 'Fix'>): ReactNode {
  const { t } = useTranslation();
  const { timed } = route.params;
  const session = useSession(START);
  const foreground = useAtomValue(foregroundAtom);
  const asking = session?.step != null && !awaitsContinue(session);
  const seconds = useCountdown(FIX_SECONDS, timed && asking && foreground);
  const answered = session?.summary.answered ?? 0;
  const over = timed ? seconds === 0 : answered >= UNTIMED_QUESTIONS && !session?.feedback;

  useEffect(() => {
    if (over) void send({ type: 'timeUp' });
  }, [over]);

  if (!session) return null;
  if (!session.step) return <FixResult summary={session.summary} />;
  if (over) return null;
  const bar = timed ? (
    <StudyBar share={seconds / FIX_SECONDS} counter={t('fix.seconds', { value: seconds })} />
  ) : (
    <StudyBar
      share={answered / UNTIMED_QUESTIONS}
      counter={t('lesson.position', {
        position: answered + (session.feedback ? 0 : 1),
        total: UNTIMED_QUESTIONS,
      })}
    />
  );
  return <StudySession session={session} step={session.step} bar={bar} />;
}
