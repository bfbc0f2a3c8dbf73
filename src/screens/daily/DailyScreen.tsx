import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button/Button';
import { isFinished } from '@/features/daily/attempt';
import { useTranslation } from '@/i18n/useTranslation';
import { currentAttemptAtom, guessDaily } from '@/state/daily';

import { DailyGame } from './DailyGame';
import { DailyResult } from './DailyResult';

/** Keeps to the attempt that it opened. When a newer flag has come, it is offered, never swapped in. */
export function DailyScreen(): ReactNode {
  const { t } = useTranslation();
  const current = useAtomValue(currentAttemptAtom);
  const [attempt, setAttempt] = useState(current);
  const newFlag = current.date !== attempt.date && (
    <Button tone="yellow" label={t('daily.playNew')} testID="play-new" onPress={() => setAttempt(current)} />
  );
  if (isFinished(attempt)) return <DailyResult attempt={attempt} newFlag={newFlag} />;
  return (
    <DailyGame
      key={attempt.date}
      attempt={attempt}
      dock={newFlag}
      onGuess={(iso2) => guessDaily(attempt, iso2).then(setAttempt)}
    />
  );
}
