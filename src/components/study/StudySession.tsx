import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { UnseenFlags } from '@/components/flag/UnseenFlags';
import { useCountryName } from '@/components/text/useCountryName';
import type { Step, Study } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';
import { send } from '@/state/course';
import { awaitsContinue, flashingAtom } from '@/state/session';
import { motion } from '@/theme/tokens';

import { MissStep } from './MissStep';
import { OpenStep } from './OpenStep';
import { useStyles } from './study.styles';
import { useFlagBoxes } from './useFlagBoxes';
import { showsFlagOptions } from './wording';

const ADVANCE_MS = 700;

interface StudySessionProps {
  session: Study;
  step: Step;
  bar: ReactNode;
  /** Spoken before each question: "3 of 15". */
  position?: string;
}

/** Moves on when a right answer has flashed. */
function AutoAdvance({ step, onPass }: { step: Step; onPass: (step: Step) => void }): ReactNode {
  const flashing = useAtomValue(flashingAtom);
  useEffect(() => {
    if (!flashing) return;
    const timer = setTimeout(() => {
      onPass(step);
      void send({ type: 'next', stepId: step.id });
    }, ADVANCE_MS);
    return () => clearTimeout(timer);
  }, [flashing, step, onPass]);
  return null;
}

function Preload({ step }: { step: Step }): ReactNode {
  return (
    <UnseenFlags
      flags={showsFlagOptions(step) ? step.options : [step.iso2]}
      box={useFlagBoxes().forStep(step)}
      asked={step.kind !== 'introduction'}
      testID="preload"
    />
  );
}

/** The steps of a lesson, a Fix or a MindScan. */
export function StudySession({ session, step, bar, position }: StudySessionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const { feedback, upcoming } = session;
  const [passed, setPassed] = useState<Step | null>(null);
  const [preloaded, setPreloaded] = useState<Step | null>(null);

  // After the feedback's motion, which decoding would hold up.
  useEffect(() => {
    if (!upcoming) return;
    const timer = setTimeout(() => setPreloaded(upcoming), motion.fadeMs);
    return () => clearTimeout(timer);
  }, [upcoming]);

  // The flash is too short to speak in, so the next question's heading opens with its result.
  const result = passed?.id === step.id - 1 && t('study.spokenRight', { name: nameOf(passed.iso2) });
  const openStep = <OpenStep key={step.id} step={step} spokenFirst={[result, position]} />;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <AutoAdvance step={step} onPass={setPassed} />
      {preloaded && <Preload step={preloaded} />}
      {/* One for all steps: on Android, one that mounts under an open keyboard never hears of it. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {bar}
        {feedback && awaitsContinue(session) ? (
          <MissStep key={step.id} step={step} feedback={feedback} />
        ) : (
          openStep
        )}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
