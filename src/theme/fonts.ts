import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, type TextStyle } from 'react-native';

export const FONT_FILES = {
  Inter500: Inter_500Medium,
  Inter800: Inter_800ExtraBold,
  Inter900: Inter_900Black,
  ...Ionicons.font,
};

export const ICON_FONT = Ionicons.getFontFamily();

/** Inter has no kana or hangul, so Japanese and Korean use the system's face, which has real weights for them. */
export function fontFace(weight: '500' | '800' | '900', latin: boolean): TextStyle {
  if (!latin) return { fontWeight: weight };
  return { fontFamily: Platform.OS === 'web' ? `Inter${weight}, sans-serif` : `Inter${weight}` };
}
