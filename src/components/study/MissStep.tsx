import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button/Button';
import { Flag } from '@/components/flag/Flag';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Locator } from '@/components/locator/Locator';
import { Mascot } from '@/components/mascot/Mascot';
import { FocusedHeading } from '@/components/text/FocusedHeading';
import { Icon, type IconName } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { describeFlag, differingPart, flagDifference } from '@/countries/descriptions';
import { hookOf, hookPart } from '@/countries/hooks';
import type { FlagPart, Iso2 } from '@/countries/types';
import type { Feedback, Step } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';
import { send } from '@/state/course';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { flagBox, size, space } from '@/theme/tokens';

import { useStyles } from './study.styles';
import { useFlagBoxes } from './useFlagBoxes';
import { continentLine } from './wording';

const MARKS = {
  answer: { icon: 'checkmark-circle', colour: 'mintText' },
  chosen: { icon: 'close-circle', colour: 'coralText' },
  lookAlike: { icon: 'eye', colour: 'body' },
} as const satisfies Record<string, { icon: IconName; colour: keyof Palette }>;

interface ComparedProps {
  iso2: Iso2;
  mark: keyof typeof MARKS;
  ringed: FlagPart | null;
}

function Compared({ iso2, mark, ringed }: ComparedProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const { icon, colour } = MARKS[mark];
  return (
    <View style={styles.compared} testID={`compared-${mark}`}>
      <Flag
        iso2={iso2}
        box={useFlagBoxes().compared}
        ringed={ringed}
        label={t('study.flag', { description: describeFlag(iso2, t) })}
      />
      <Text variant="row" centred style={styles.comparedName}>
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
const isExcused = ({ isNew }: Step, { reply }: Feedback): boolean =>
  isNew === true || ('chosen' in reply && reply.chosen === null);

function verdictKey(step: Step, feedback: Feedback): ParseKeys {
  const { correct, reply } = feedback;
  if (correct) return 'study.closeEnough';
  if (isExcused(step, feedback)) return 'study.hereItIs';
  return 'matches' in reply && !reply.matches ? 'study.didMatch' : 'study.wrong';
}

/** Both flags side by side, what tells them apart, and the right one's hook, for as long as the learner likes. */
export function MissStep({ step, feedback }: { step: Step; feedback: Feedback }): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const { correct, contrast } = feedback;
  // Typing a flag that differs only in shade is no miss.
  const gentle = correct || isExcused(step, feedback);
  const verdict = t(verdictKey(step, feedback));
  const { iso2 } = step;
  const { roomy } = useFlagBoxes();
  const { largeText } = useTheme();
  const words = roomy ? 'lead' : 'body';
  const lesson = contrast ? flagDifference(iso2, contrast.iso2, t, language) : continentLine(iso2, t);
  const hook = hookOf(iso2, t);
  const spoken = [verdict, t('study.spokenAnswer', { name: nameOf(iso2) }), lesson, hook];
  if (contrast) spoken.push(continentLine(iso2, t));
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
        <FocusedHeading
          label={spoken.join('\n')}
          style={[styles.prompt, (roomy || largeText) && styles.verdictBelowMascot]}
          testID="prompt"
        >
          <Mascot mood={gentle ? 'calm' : 'oops'} size={roomy ? size.picture : size.touch} />
          <Text variant="title" colour={ink} centred>
            {verdict}
          </Text>
        </FocusedHeading>
        <View style={styles.panel}>
          <Row gap={space.lg}>
            <Compared
              iso2={iso2}
              mark="answer"
              ringed={contrast ? differingPart(iso2, contrast.iso2) : hookPart(iso2)}
            />
            {contrast ? (
              <Compared
                iso2={contrast.iso2}
                mark={contrast.why}
                ringed={differingPart(contrast.iso2, iso2)}
              />
            ) : (
              <Locator iso2={iso2} style={styles.mapBelow} />
            )}
          </Row>
          <Text variant={words} colour="heading" centred style={styles.difference} testID="difference">
            {lesson}
          </Text>
        </View>
        <View style={[styles.panel, styles.reminder]}>
          {/* The flag above is ringed where it differs, and no picture wears two rings. */}
          {contrast && (
            <Flag iso2={iso2} box={roomy ? flagBox.medium : flagBox.thumbnail} ringed={hookPart(iso2)} />
          )}
          <Text variant={words} colour="heading" centred={!contrast} testID="hook">
            {hook}
          </Text>
        </View>
      </View>
    </Screen>
  );
}
