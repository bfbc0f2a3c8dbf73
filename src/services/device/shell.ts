import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Dimensions } from 'react-native';

import type { Settings } from '@/features/settings/settings';

export function readTextScale(): number {
  return Dimensions.get('window').fontScale;
}

/** Brings what the system draws around the app (keyboard, sheets, window) in line with the settings. */
export function dressShell({ theme }: Settings, pageColour: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
  void setBackgroundColorAsync(pageColour);
}
