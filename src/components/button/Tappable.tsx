import { type ComponentProps, type ReactNode, useId } from 'react';
import { Platform, Pressable, type StyleProp, Text, type ViewStyle } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';

import { useStyles } from './Button.styles';
import { shielded } from './TapShield';

export interface TappableProps extends Omit<ComponentProps<typeof Pressable>, 'style' | 'children'> {
  label: string;
  /** Spoken after the label. */
  hint?: string;
  /** A quick second tap gets through, as on plus and minus. On any other control a double tap counts once. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a thumb's size and a pressed state. */
export function Tappable({
  label,
  hint,
  repeats,
  style,
  children,
  onPress,
  ...rest
}: TappableProps): ReactNode {
  const styles = useStyles();
  const { language } = useTranslation();
  const hintId = useId();
  // Browsers have no hints, only descriptions that point at an element.
  const described = Platform.OS === 'web' && hint !== undefined;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityLanguage={language}
      accessibilityHint={hint}
      {...(described && { 'aria-describedby': hintId })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={onPress && !repeats ? shielded(onPress) : onPress}
      {...rest}
    >
      {children}
      {described && (
        <Text id={hintId} style={styles.unseen}>
          {hint}
        </Text>
      )}
    </Pressable>
  );
}
