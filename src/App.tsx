import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { TapShield } from '@/components/button/TapShield';
import { Toast } from '@/components/feedback/Toast';
import { LookProvider } from '@/components/LookProvider';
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

function Layers(): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const tipSheetOpen = useAtomValue(tipSheetOpenAtom);
  const remindersOffered = useAtomValue(remindersOfferedAtom);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Faults>
        {/* Flattened, it would appear with `aria-hidden`, and the native stack would move into it. */}
        <View collapsable={false} style={styles.fill} aria-hidden={tipSheetOpen}>
          <RootNavigator />
        </View>
        {tipSheetOpen && <TipSheet />}
        {remindersOffered && <ReminderOffer />}
      </Faults>
      <Toast />
      <TapShield />
    </>
  );
}

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { status } = useAtomValue(startupAtom);
  useEffect(startApp, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {status !== 'opening' && (fontsLoaded || fontError !== null) && (
        <LookProvider>
          <Layers />
        </LookProvider>
      )}
    </SafeAreaProvider>
  );
}
