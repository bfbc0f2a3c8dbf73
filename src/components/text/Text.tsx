import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { hyphenate } from '@/i18n/hyphenate';
import { useTranslation } from '@/i18n/useTranslation';
import type { Palette } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import type { TextVariant } from '@/theme/tokens';

import { softBreaks } from './softBreaks';
import { useStyles } from './Text.styles';

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  colour?: keyof Palette;
  centred?: boolean;
}

const QUIET: TextVariant[] = ['lead', 'body', 'caption'];
const CAPITALS: TextVariant[] = ['button', 'group'];

export function Text({ variant = 'body', colour, centred, style, children, ...rest }: TextProps): ReactNode {
  const { type, colours, largeText } = useTheme();
  const styles = useStyles();
  const color = colours[colour ?? (QUIET.includes(variant) ? 'body' : 'heading')];
  const { language } = useTranslation();
  const hyphenated = largeText && typeof children === 'string' ? hyphenate(children, language) : children;
  const content = hyphenated === children ? { children } : softBreaks(String(hyphenated), String(children));
  return (
    <NativeText
      aria-level={rest.role === 'heading' ? 2 : undefined}
      accessibilityLanguage={language}
      lineBreakStrategyIOS="hangul-word"
      android_hyphenationFrequency={largeText ? 'normal' : 'none'}
      style={[
        styles.wrapping,
        type[variant],
        { color },
        centred && styles.centred,
        CAPITALS.includes(variant) && styles.capitals,
        style,
      ]}
      {...content}
      {...rest}
    />
  );
}
