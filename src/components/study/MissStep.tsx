import type { ParseKeys } from 'i18next';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button/Button';
import { Flag } from '@/components/flag/Flag';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Mascot } from '@/components/mascot/Mascot';
import { FocusedHeading } from '@/components/text/FocusedHeading';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { countryOf } from '@/countries/catalog';
import { describeFlag, flagDifference } from '@/countries/descriptions';
import type { Iso2 } from '@/countries/types';
import type { Feedback, Step } from '@/features/course';
import { send } from '@/state/course';
import { languageAtom } from '@/state/settings';
import type { Palette } from '@/theme/palette';
import { size, space } from '@/theme/tokens';

import { useStyles } from './study.styles';
import { useFlagBoxes } from './useFlagBoxes';

const MARKS = {
  answer: { icon: 'checkmark-circle', colour: 'mintText' },
  chosen: { icon: 'close-circle', colour: 'coralText' },
  lookAlike: { icon: 'eye', colour: 'body' },
} as const satisfies Record<string, { icon: IconName; colour: keyof Palette }>;

function Compared({ iso2, mark }: { iso2: Iso2; mark: keyof typeof MARKS }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const { icon, colour } = MARKS[mark];
  return (
    <View style={styles.compared} testID={`compared-${mark}`}>
      <Flag
        iso2={iso2}
        box={useFlagBoxes().compared}
        label={t('study.flag', { description: describeFlag(iso2, t) })}
      />
      <Text variant="row" centred>
        {nameOf(iso2)}
      </Text>
      <View style={styles.mark}>
        <Icon name={icon} colour={colour} size={size.iconSmall} />
        <Text variant="caption" colour={colour}>
          {t(`study.mark.${mark}`)}
        </Text>
      </View>
    </View>
  );
}

/** Saying "I don't know" is no mistake, and neither is missing a flag that was never taught. */
const isExcused = ({ reply, untaught }: Feedback): boolean =>
  untaught || ('chosen' in reply && reply.chosen === null);

function verdictKey(feedback: Feedback): ParseKeys {
  const { correct, reply } = feedback;
  if (correct) return 'study.closeEnough';
  if (isExcused(feedback)) return 'study.hereItIs';
  return 'matches' in reply && !reply.matches ? 'study.didMatch' : 'study.wrong';
}

/** Both flags side by side, for as long as the learner likes. */
export function MissStep({ step, feedback }: { step: Step; feedback: Feedback }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const language = useAtomValue(languageAtom);
  const { correct, contrast } = feedback;
  // Typing a flag that differs only in shade is no miss.
  const gentle = correct || isExcused(feedback);
  const verdict = t(verdictKey(feedback));
  const lesson = contrast
    ? flagDifference(step.iso2, contrast.iso2, t, language)
    : t('study.continentIs', { continent: t(`continents.${countryOf(step.iso2).continent}`) });
  const ink = gentle ? 'onAccent' : 'onCoral';
  const dock = (
    <Button
      tone="yellow"
      label={t('common.continue')}
      testID="continue"
      onPress={() => send({ type: 'next', stepId: step.id })}
    />
  );
  return (
    <Screen underBar dock={dock} widest={size.studyColumn} testID="step-miss">
      <View style={[styles.card, styles.missCard, gentle ? styles.gentle : styles.wrong]}>
        <View style={styles.mascot}>
          <Mascot mood={gentle ? 'calm' : 'oops'} size={size.picture} />
        </View>
        <FocusedHeading
          label={[verdict, t('study.spokenAnswer', { name: nameOf(step.iso2) }), lesson].join('\n')}
          style={styles.prompt}
          testID="prompt"
        >
          <Icon name={gentle ? 'bulb' : 'close-circle'} colour={ink} />
          <Text variant="title" colour={ink} centred>
            {verdict}
          </Text>
        </FocusedHeading>
        <Row gap={space.sm}>
          <Compared iso2={step.iso2} mark="answer" />
          {contrast && <Compared iso2={contrast.iso2} mark={contrast.why} />}
        </Row>
        <View style={styles.difference}>
          <Text variant="lead" colour="heading" centred testID="difference">
            {lesson}
          </Text>
        </View>
      </View>
    </Screen>
  );
}
