import { type ReactNode, useEffect, useState } from 'react';

import { Headline } from '@/components/feedback/Headline';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { StudySession } from '@/components/study/StudySession';
import { useCountdown } from '@/components/study/useCountdown';
import { useSession } from '@/components/study/useSession';
import { useTranslation } from '@/i18n/useTranslation';
import { secondsUntil } from '@/state/clock';

import { ScanBar } from './ScanBar';
import { ScanResult } from './ScanResult';

const START = { type: 'startScan' } as const;

/** A quick learner reaches the recall task before its minute is up. */
function RecallWait({
  until,
  bar,
  onOver,
}: {
  until: number;
  bar: ReactNode;
  onOver: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [wait] = useState(() => secondsUntil(until));
  const seconds = useCountdown(wait, true);
  useEffect(() => {
    if (seconds === 0) onOver();
  }, [seconds, onOver]);
  if (seconds === 0) return null;
  return (
    <Screen bar={bar} testID="recall-wait">
      <Headline mood="sleepy" title={t('scan.waitTitle')} message={t('scan.waitMessage')} />
      <Text variant="hero" role="timer" centred>
        {seconds}
      </Text>
    </Screen>
  );
}

export function MindScanScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession(START);
  const [waited, setWaited] = useState(false);
  if (!session) return null;
  if (!session.step) return <ScanResult summary={session.summary} />;
  const { step, feedback, summary } = session;
  const total = session.length ?? 0;
  const position = t('lesson.spokenPosition', { position: summary.answered + (feedback ? 0 : 1), total });
  const bar = <ScanBar done={summary.answered} total={total} label={position} />;
  if (step.notBefore !== undefined && !waited) {
    return <RecallWait until={step.notBefore} bar={bar} onOver={() => setWaited(true)} />;
  }
  return <StudySession session={session} step={step} bar={bar} position={position} />;
}
