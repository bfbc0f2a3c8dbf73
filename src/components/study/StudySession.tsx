import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Flag } from '@/components/flag/Flag';
import { useCountryName } from '@/components/text/useCountryName';
import type { Step, Study } from '@/features/course';
import { send } from '@/state/course';
import { motion } from '@/theme/tokens';

import { MissStep } from './MissStep';
import { OpenStep } from './OpenStep';
import { useStyles } from './study.styles';
import { useFlagBoxes } from './useFlagBoxes';
import { flashingAtom } from './useSession';
import { showsFlagOptions } from './wording';

const ADVANCE_MS = 700;

interface StudySessionProps {
  session: Study;
  step: Step;
  bar: ReactNode;
  /** Spoken before each question: "3 of 15". */
  position?: string;
}

/** Draws the next step's flags unseen, at their real size, so that they are decoded before it appears. */
function Preload({ step }: { step: Step }): ReactNode {
  const styles = useStyles();
  const box = useFlagBoxes().forStep(step);
  return (
    <View style={styles.preload} testID="preload">
      {(showsFlagOptions(step) ? step.options : [step.iso2]).map((iso2) => (
        <Flag key={iso2} iso2={iso2} box={box} asked={step.kind !== 'introduction'} />
      ))}
    </View>
  );
}

/** The steps of a lesson, a Fix or a MindScan. */
export function StudySession({ session, step, bar, position }: StudySessionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const { feedback, upcoming } = session;
  const flashing = useAtomValue(flashingAtom);
  const [passed, setPassed] = useState<Step | null>(null);
  const [preloaded, setPreloaded] = useState<Step | null>(null);

  useEffect(() => {
    if (!flashing) return;
    const timer = setTimeout(() => {
      setPassed(step);
      void send({ type: 'next', stepId: step.id });
    }, ADVANCE_MS);
    return () => clearTimeout(timer);
  }, [flashing, step]);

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
      {preloaded && <Preload step={preloaded} />}
      {/* One for all steps: on Android, one that mounts under an open keyboard never hears of it. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {bar}
        {feedback && !flashing ? <MissStep key={step.id} step={step} feedback={feedback} /> : openStep}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
