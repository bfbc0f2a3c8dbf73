import { type ReactNode, useEffect, useRef } from 'react';

import { Button } from '@/components/button/Button';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import type { Reply, Step } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';
import { send } from '@/state/course';
import { size } from '@/theme/tokens';

import { Options } from './Options';
import { StudyCard } from './StudyCard';
import { Swipeable } from './Swipeable';
import { TypedAnswer } from './TypedAnswer';

interface OpenStepProps {
  step: Step;
  spokenFirst: (string | false | undefined)[];
}

/** An introduction, or a question up to the end of its flash. */
export function OpenStep({ step, spokenFirst }: OpenStepProps): ReactNode {
  const { t } = useTranslation();
  const shownAt = useRef(0);
  useEffect(() => {
    shownAt.current = performance.now();
  }, []);
  const onReply = (reply: Reply): void =>
    void send({ type: 'answer', stepId: step.id, reply, ms: performance.now() - shownAt.current });

  let dock: ReactNode = null;
  if (step.kind === 'introduction') {
    dock = (
      <Button
        tone="yellow"
        label={t('study.gotIt')}
        testID="introduction-next"
        onPress={() => send({ type: 'next', stepId: step.id })}
      />
    );
  } else if (step.kind === 'swipe') {
    const shared = { testID: 'answer' };
    dock = (
      <Row neverStacks>
        <Button
          {...shared}
          tone="coral"
          icon="close"
          label={t('study.no')}
          onPress={() => onReply({ matches: false })}
        />
        <Button
          {...shared}
          icon="checkmark"
          label={t('study.yes')}
          onPress={() => onReply({ matches: true })}
        />
      </Row>
    );
  } else if ('options' in step) {
    dock = (
      <Button
        tone="plain"
        label={t('study.dontKnow')}
        testID="dont-know"
        onPress={() => onReply({ chosen: null })}
      />
    );
  }

  const card = <StudyCard step={step} spokenFirst={spokenFirst} />;
  return (
    <Screen underBar dock={dock} widest={size.studyColumn} testID={`step-${step.kind}`}>
      {step.kind === 'swipe' ? (
        <Swipeable onSwipe={(matches) => onReply({ matches })}>{card}</Swipeable>
      ) : (
        card
      )}
      {'options' in step && <Options step={step} onReply={onReply} />}
      {step.kind === 'typing' && <TypedAnswer asked={step.iso2} onReply={onReply} />}
    </Screen>
  );
}
