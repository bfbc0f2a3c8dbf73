import { atom } from 'jotai';
import { createContext, use } from 'react';
import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { fontFace } from './fonts';
import { latinAtom, schemeAtom, tabletAtom, textScaleAtom } from './look';
import { type Palette, palettes, type Scheme } from './palette';
import { type TextVariant, typeScale } from './tokens';

export interface Theme {
  scheme: Scheme;
  colours: Palette;
  type: Record<TextVariant, TextStyle>;
  tablet: boolean;
  textScale: number;
  /** Text is so large that things side by side should stack. */
  largeText: boolean;
  /** The variant for headlines. As text grows they start from a smaller one, so that long words still fit. */
  headline: TextVariant;
}

const LARGE_TEXT_FROM = 1.3;
const HUGE_TEXT_FROM = 1.8;

function headlineFor(textScale: number): TextVariant {
  if (textScale >= HUGE_TEXT_FROM) return 'row';
  return textScale >= LARGE_TEXT_FROM ? 'title' : 'display';
}

export const themeAtom = atom((get): Theme => {
  const scheme = get(schemeAtom);
  const textScale = get(textScaleAtom);
  // Phones scale text themselves; a browser leaves pixel sizes alone.
  const scale = Platform.OS === 'web' ? textScale : 1;
  const type = Object.entries(typeScale).map(([variant, [fontSize, lineHeight, weight]]) => [
    variant,
    { fontSize: fontSize * scale, lineHeight: lineHeight * scale, ...fontFace(weight, get(latinAtom)) },
  ]);
  return {
    scheme,
    colours: palettes[scheme],
    type: StyleSheet.create<Theme['type']>(Object.fromEntries(type)),
    tablet: get(tabletAtom),
    textScale,
    largeText: textScale >= LARGE_TEXT_FROM,
    headline: headlineFor(textScale),
  };
});

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return use(ThemeContext)!;
}

/** Makes a hook whose style sheet is built once per theme and shared by every instance. */
export function themedStyles<T extends Record<string, ViewStyle | TextStyle>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new WeakMap<Theme, T>();
  const sheetFor = (theme: Theme): T => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme)!;
  };
  return function useThemedStyles() {
    return sheetFor(useTheme());
  };
}
