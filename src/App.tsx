import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/button/TapShield';
import { Toast } from '@/components/feedback/Toast';
import { i18n } from '@/i18n/translator';
import { RootNavigator } from '@/navigation/RootNavigator';
import { Faults } from '@/screens/faults/Faults';
import { ReminderOffer } from '@/screens/notifications/ReminderOffer';
import { TipSheet } from '@/screens/tip/TipSheet';
import { tipSheetOpenAtom } from '@/state/overlays';
import { remindersOfferedAtom } from '@/state/reminders';
import { startApp, startupAtom } from '@/state/startup';
import { FONT_FILES } from '@/theme/fonts';
import { themedStyles, useTheme } from '@/theme/theme';

void SplashScreen.preventAutoHideAsync();

const useStyles = themedStyles(() => ({ fill: { flex: 1 } }));

export function App(): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { status } = useAtomValue(startupAtom);
  const tipSheetOpen = useAtomValue(tipSheetOpenAtom);
  const remindersOffered = useAtomValue(remindersOfferedAtom);
  const settled = status !== 'opening' && (fontsLoaded || fontError !== null);

  useEffect(startApp, []);
  useEffect(() => {
    if (settled) SplashScreen.hide();
  }, [settled]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <I18nextProvider i18n={i18n}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {settled && (
          <Faults>
            {/* Flattened, it would appear with `aria-hidden`, and the native stack would move into it. */}
            <View collapsable={false} style={styles.fill} aria-hidden={tipSheetOpen}>
              <RootNavigator />
            </View>
            {tipSheetOpen && <TipSheet />}
            {remindersOffered && <ReminderOffer />}
          </Faults>
        )}
        <Toast />
        <TapShield />
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
