import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Tappable } from '@/components/button/Tappable';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/theme';
import { size } from '@/theme/tokens';

import { useStyles } from './chips.styles';

interface ChipsProps<Value> {
  /** Names the set for the screen reader. */
  label: string;
  options: { value: Value; label: string; swatch?: string }[];
  /** A list where several can be on at once. */
  chosen: Value | Value[];
  onPress: (value: Value) => void;
  /** Few enough to wrap on a phone too. */
  few?: boolean;
  /** Each chip's is this, a dash and its value. */
  testID: string;
}

/** Small choices, mint and ticked when on. On a phone they slide sideways, to leave room for what they filter. */
export function Chips<Value extends string>({
  label,
  options,
  chosen,
  onPress,
  few,
  testID,
}: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  const wraps = useTheme().tablet || few;
  const several = Array.isArray(chosen);
  const chips = (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      style={wraps ? styles.wrapped : styles.line}
    >
      {options.map((option) => {
        const on = several ? chosen.includes(option.value) : chosen === option.value;
        return (
          <Tappable
            key={option.value}
            label={option.label}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={on}
            style={[styles.chip, on && styles.chosen]}
            testID={`${testID}-${option.value}`}
            onPress={() => onPress(option.value)}
          >
            {on && <Icon name="checkmark" size={size.iconSmall} colour="onAccent" />}
            {!on && option.swatch && <View style={[styles.swatch, { backgroundColor: option.swatch }]} />}
            <Text variant="tab" colour={on ? 'onAccent' : 'heading'} centred>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
  if (wraps) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {chips}
    </ScrollView>
  );
}
