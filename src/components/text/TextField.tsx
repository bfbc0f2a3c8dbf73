import type { ComponentProps, ReactNode } from 'react';
import { TextInput } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { useTheme } from '@/theme/theme';

import { useStyles } from './Text.styles';

/** A field for a country's name. Auto-correct is off: it would mangle names, or give the answer away. */
export function TextField({
  label,
  ...rest
}: ComponentProps<typeof TextInput> & { label: string }): ReactNode {
  const styles = useStyles();
  const { colours, scheme } = useTheme();
  const { language } = useTranslation();
  return (
    <TextInput
      aria-label={label}
      accessibilityLanguage={language}
      placeholder={label}
      placeholderTextColor={colours.body}
      keyboardAppearance={scheme}
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      style={styles.field}
      {...rest}
    />
  );
}
