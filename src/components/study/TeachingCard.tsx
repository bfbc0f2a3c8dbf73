import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Flag } from '@/components/flag/Flag';
import { Locator } from '@/components/locator/Locator';
import { FocusedHeading } from '@/components/text/FocusedHeading';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { describeFlag, differingPart, flagDifference } from '@/countries/descriptions';
import { hookOf, hookPart } from '@/countries/hooks';
import type { Iso2 } from '@/countries/types';
import { useTranslation } from '@/i18n/useTranslation';
import { teachingSize } from '@/theme/teaching';
import { useTheme } from '@/theme/theme';

import { useStyles } from './study.styles';
import { useFlagBoxes } from './useFlagBoxes';
import { continentLine, promptOf, type TeachingStep, warnedOf } from './wording';

/** A name of more letters than this would take a second line of a small phone at full size. */
const LONG_NAME = 18;

function LookAlike({ iso2, other }: { iso2: Iso2; other: Iso2 }): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.lookAlike} testID="look-alike">
      <View style={styles.lookAlikeFlags}>
        <Flag iso2={iso2} box={teachingSize.pairedFlag} ringed={differingPart(iso2, other)} />
        <Flag iso2={other} box={teachingSize.pairedFlag} ringed={differingPart(other, iso2)} />
      </View>
      <View style={styles.lookAlikeWords}>
        <Text variant="group">{t('study.dontMixUp')}</Text>
        <Text variant="caption">{flagDifference(iso2, other, t, language)}</Text>
      </View>
    </View>
  );
}

interface TeachingCardProps {
  step: TeachingStep;
  spokenFirst: (string | false | undefined)[];
}

/** A new flag with its name, something to remember it by, and where the country is. */
export function TeachingCard({ step, spokenFirst }: TeachingCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { headline, largeText, tablet } = useTheme();
  const { forStep, mapBeside } = useFlagBoxes();
  const { iso2 } = step;
  const name = useCountryName()(iso2);
  const prompt = promptOf(step, t);
  const hook = hookOf(iso2, t);
  const other = warnedOf(step);
  const box = forStep(step);
  const beside = mapBeside(step);
  const spoken = [...spokenFirst, prompt, name, hook, continentLine(iso2, t)].filter(Boolean).join('\n');
  const shrinks = name.length > LONG_NAME && !largeText && !tablet;
  return (
    <View style={[styles.card, styles.teachingCard]}>
      <FocusedHeading label={spoken} style={styles.prompt} testID="prompt">
        <Text variant="row" colour="body" centred>
          {prompt}
        </Text>
      </FocusedHeading>
      <View style={beside && [styles.flagAndMap, { maxHeight: box.height + teachingSize.continentRoom }]}>
        <Flag
          iso2={iso2}
          box={box}
          ringed={hookPart(iso2)}
          label={t('study.flag', { description: describeFlag(iso2, t) })}
        />
        {beside && <Locator iso2={iso2} style={styles.fill} namesContinent />}
      </View>
      <View style={styles.nameAndHook}>
        <Text variant={shrinks ? 'title' : headline} centred testID="named-country">
          {name}
        </Text>
        <Text variant="lead" colour="heading" centred testID="hook">
          {hook}
        </Text>
      </View>
      {!beside && <Locator iso2={iso2} style={styles.mapBelow} namesContinent />}
      {other && <LookAlike iso2={iso2} other={other} />}
    </View>
  );
}
