import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Flag } from '@/components/flag/Flag';
import { Pill } from '@/components/stats/Pill';
import { FocusedHeading } from '@/components/text/FocusedHeading';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { countryOf } from '@/countries/catalog';
import { describeFlag, flagDifference } from '@/countries/descriptions';
import type { Iso2 } from '@/countries/types';
import type { Step } from '@/features/course';
import { languageAtom } from '@/state/settings';
import { useTheme } from '@/theme/theme';
import { flagBox, motion } from '@/theme/tokens';

import { useStyles } from './study.styles';
import { useFlagBoxes } from './useFlagBoxes';
import { flashingAtom } from './useSession';
import { namedCountry, promptOf, showsFlagOptions } from './wording';

interface StudyCardProps {
  step: Step;
  spokenFirst: (string | false | undefined)[];
}

const FLASH_SCALE = 1.02;

function LookAlike({ iso2, other }: { iso2: Iso2; other: Iso2 }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useAtomValue(languageAtom);
  return (
    <View style={styles.lookAlike}>
      <Flag iso2={other} box={flagBox.thumbnail} />
      <View style={styles.lookAlikeWords}>
        <Text variant="group">{t('study.dontMixUp')}</Text>
        <Text>{flagDifference(iso2, other, t, language)}</Text>
      </View>
    </View>
  );
}

/** The big card. It turns mint as a whole for a right answer, and then names the flag. */
export function StudyCard({ step, spokenFirst }: StudyCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { headline } = useTheme();
  const nameOf = useCountryName();
  const box = useFlagBoxes().forStep(step);
  const right = useAtomValue(flashingAtom);
  const scale = useSharedValue(1);
  const flash = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (right) scale.set(withTiming(FLASH_SCALE, { duration: motion.fadeMs }));
  }, [right, scale]);

  const prompt = promptOf(step, t);
  const named = namedCountry(step);
  const spoken = [...spokenFirst, prompt, named && nameOf(named)].filter(Boolean).join('\n');
  const ink = right ? 'onAccent' : 'heading';
  // A false claim that was turned down gives way to the true name.
  const shownName = right && step.kind !== 'pickName' ? step.iso2 : named;
  return (
    <Animated.View style={[styles.card, right && styles.right, flash]} testID={right ? 'right' : undefined}>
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
      {step.kind === 'introduction' && (
        <>
          <Pill tone="mint" label={t(`continents.${countryOf(step.iso2).continent}`)} />
          {step.lookAlike && <LookAlike iso2={step.iso2} other={step.lookAlike} />}
        </>
      )}
    </Animated.View>
  );
}
