import { useAtomValue } from 'jotai';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { Flag } from '@/components/flag/Flag';
import { FocusedHeading } from '@/components/text/FocusedHeading';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { describeFlag } from '@/countries/descriptions';
import type { Step } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';
import { flashingAtom } from '@/state/session';
import { useTheme } from '@/theme/theme';

import { Swell } from './Swell';
import { TeachingCard } from './TeachingCard';
import { useStyles } from './study.styles';
import { useFlagBoxes } from './useFlagBoxes';
import { namedCountry, promptOf, showsFlagOptions, teaches } from './wording';

interface StudyCardProps {
  step: Step;
  spokenFirst: (string | false | undefined)[];
}

/** It turns mint as a whole for a right answer, and then names the flag. */
function AskingCard({ step, spokenFirst }: StudyCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { headline } = useTheme();
  const nameOf = useCountryName();
  const box = useFlagBoxes().forStep(step);
  const right = useAtomValue(flashingAtom);
  // The colour does not wait for the motion to be set up.
  const swelling = useDeferredValue(right);

  const prompt = promptOf(step, t);
  const named = namedCountry(step);
  const spoken = [...spokenFirst, prompt, named && nameOf(named)].filter(Boolean).join('\n');
  const ink = right ? 'onAccent' : 'heading';
  // A false claim that was turned down gives way to the true name.
  const shownName = right && step.kind !== 'pickName' ? step.iso2 : named;
  return (
    <View style={[styles.card, right && styles.right]} testID={right ? 'right' : undefined}>
      {swelling && <Swell />}
      <FocusedHeading label={spoken} style={styles.prompt} testID="prompt">
        {right && <Icon name="checkmark-circle" colour={ink} />}
        <Text variant="row" colour={right ? ink : 'body'} centred>
          {right ? t(named && named !== step.iso2 ? 'study.rightItIs' : 'study.right') : prompt}
        </Text>
      </FocusedHeading>
      {!showsFlagOptions(step) && (
        <Flag
          iso2={step.iso2}
          box={box}
          asked={step.kind !== 'introduction'}
          label={t('study.flag', { description: describeFlag(step.iso2, t) })}
        />
      )}
      {shownName && (
        <Text variant={headline} colour={ink} centred testID="named-country">
          {nameOf(shownName)}
        </Text>
      )}
    </View>
  );
}

/** The one big card. Only an introduction teaches: a hook or a map would give a question away. */
export function StudyCard({ step, spokenFirst }: StudyCardProps): ReactNode {
  return teaches(step) ? (
    <TeachingCard step={step} spokenFirst={spokenFirst} />
  ) : (
    <AskingCard step={step} spokenFirst={spokenFirst} />
  );
}
