import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { BackupScreen } from '@/screens/backup/BackupScreen';
import { CourseSettingsScreen } from '@/screens/courseSettings/CourseSettingsScreen';
import { DailyScreen } from '@/screens/daily/DailyScreen';
import { FixScreen } from '@/screens/fix/FixScreen';
import { FlagDetailScreen } from '@/screens/flagDetail/FlagDetailScreen';
import { LessonScreen } from '@/screens/lesson/LessonScreen';
import { MindCardScreen } from '@/screens/mindCard/MindCardScreen';
import { MindScanScreen } from '@/screens/mindScan/MindScanScreen';
import { LanguageScreen } from '@/screens/more/LanguageScreen';
import { ThemeScreen } from '@/screens/more/ThemeScreen';
import { NemesisScreen } from '@/screens/nemesis/NemesisScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { ParentsScreen } from '@/screens/parents/ParentsScreen';
import { reducedMotionAtom } from '@/state/appearance';
import { onboardedAtom } from '@/state/courseViews';
import { useTheme } from '@/theme/theme';

import type { StackRoutes } from '@/screens/routes';
import { PRESENTATION, Scene } from './Scene';
import { Tabs } from './Tabs';
import { useBrowserBack } from './useBrowserBack';
import { useDeepLinks } from './useDeepLinks';

const Stack = createNativeStackNavigator<StackRoutes>();

// The edge swipe that goes back would fight with swipe cards.
const STUDY = { gestureEnabled: false };

/** `getComponent` keeps a screen's code from running until it is first opened. */
export function RootNavigator(): ReactNode {
  const onboarded = useAtomValue(onboardedAtom);
  const { scheme, colours } = useTheme();
  const reducedMotion = useAtomValue(reducedMotionAtom);
  const container = useDeepLinks(onboarded);
  useBrowserBack(container);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={container}
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: colours.page, card: colours.card } }}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        screenOptions={{
          headerShown: false,
          presentation: PRESENTATION,
          animation: reducedMotion ? 'none' : 'default',
          // From iOS 26 a swipe anywhere would go back, also one that is meant for a slider.
          fullScreenGestureEnabled: false,
        }}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" getComponent={() => Tabs} />
            <Stack.Screen name="Lesson" getComponent={() => LessonScreen} options={STUDY} />
            <Stack.Screen name="Nemesis" getComponent={() => NemesisScreen} />
            <Stack.Screen name="Fix" getComponent={() => FixScreen} options={STUDY} />
            <Stack.Screen name="Rescan" getComponent={() => MindScanScreen} options={STUDY} />
            <Stack.Screen name="Daily" getComponent={() => DailyScreen} />
            <Stack.Screen name="FlagDetail" getComponent={() => FlagDetailScreen} />
            <Stack.Screen name="CourseSettings" getComponent={() => CourseSettingsScreen} />
            <Stack.Screen name="MindCard" getComponent={() => MindCardScreen} />
            <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
            <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
            <Stack.Screen name="Theme" getComponent={() => ThemeScreen} />
            <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
            <Stack.Screen name="Parents" getComponent={() => ParentsScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
            <Stack.Screen name="MindScan" getComponent={() => MindScanScreen} options={STUDY} />
            <Stack.Screen name="Restore" getComponent={() => BackupScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
