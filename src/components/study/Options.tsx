import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Tappable } from '@/components/button/Tappable';
import { Flag, type FlagBox } from '@/components/flag/Flag';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useCountryName } from '@/components/text/useCountryName';
import { countryOf } from '@/countries/catalog';
import { describeFlag } from '@/countries/descriptions';
import type { ChoiceQuestion, ContinentQuestion, Reply, Step } from '@/features/course';
import { useTranslation } from '@/i18n/useTranslation';
import { flashingAtom } from '@/state/session';
import { size } from '@/theme/tokens';

import { useStyles } from './study.styles';
import { useFlagBoxes } from './useFlagBoxes';
import { showsFlagOptions } from './wording';

interface OptionsProps {
  step: Step & (ChoiceQuestion | ContinentQuestion);
  onReply: (reply: Reply) => void;
}

interface OptionProps extends Pick<OptionsProps, 'onReply'> {
  code: string;
  name: string;
  label: string;
  reply: Reply;
  /** Set where the option is a flag. */
  box?: FlagBox;
  ticked?: boolean;
}

/** A browser would move the focus to a tapped option, and draw it once more for that. The next question takes the focus anyway. */
const KEEP_FOCUS = Platform.select({ web: { onMouseDown: (event: Event) => event.preventDefault() } });

function Option({ code, name, label, reply, box, ticked, onReply }: OptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      {...KEEP_FOCUS}
      testID="answer"
      label={label}
      // The right one stays put through its flash, so a second tap has nothing to hit.
      repeats={ticked !== undefined}
      hint={box && describeFlag(code, t)}
      style={[styles.option, !box && styles.wordOption, ticked && styles.ticked]}
      onPress={() => onReply(reply)}
    >
      {box ? (
        <Flag iso2={code} box={box} asked />
      ) : (
        <Text variant="row" colour={ticked ? 'onAccent' : 'heading'} centred>
          {name}
        </Text>
      )}
      {ticked && (
        <View style={styles.tick}>
          <Icon name="checkmark" size={size.iconSmall} colour="mint" />
        </View>
      )}
    </Tappable>
  );
}

function RightOption(props: OptionProps): ReactNode {
  return <Option {...props} ticked={useAtomValue(flashingAtom)} />;
}

/** Flags, names or continents, two to a row. */
export function Options({ step, onReply }: OptionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useCountryName();
  const box = useFlagBoxes().forStep(step);
  const flags = showsFlagOptions(step);
  const total = step.options.length;
  const options =
    step.kind === 'continent'
      ? step.options.map((continent) => ({
          code: continent,
          name: t(`continents.${continent}`),
          reply: { continent },
          correct: continent === countryOf(step.iso2).continent,
        }))
      : step.options.map((chosen) => ({
          code: chosen,
          name: flags ? t('study.flagOption') : nameOf(chosen),
          reply: { chosen },
          correct: chosen === step.iso2,
        }));
  return (
    <View style={[styles.options, step.kind === 'pair' && styles.pair]}>
      {options.map(({ correct, ...option }, index) => {
        const Choice = correct ? RightOption : Option;
        return (
          <Choice
            key={option.code}
            {...option}
            label={t('study.option', { name: option.name, position: index + 1, total })}
            box={flags ? box : undefined}
            onReply={onReply}
          />
        );
      })}
    </View>
  );
}
