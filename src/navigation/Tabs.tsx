import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { TopBar } from '@/components/layout/TopBar';
import { useTranslation } from '@/i18n/useTranslation';
import { AtlasScreen } from '@/screens/atlas/AtlasScreen';
import { FirstFlags } from '@/screens/atlas/FirstFlags';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { MedalsScreen } from '@/screens/medals/MedalsScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';

import type { TabRoutes } from '@/screens/routes';
import { Scene } from './Scene';
import { TabBar } from './TabBar';
import { TABS } from './tabList';
import { UntilLanguageChanges } from './UntilLanguageChanges';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      layout={({ state, children }) => (
        <>
          <TopBar title={t(`tabs.${TABS[state.index]!.key}`)} />
          {children}
          <FirstFlags />
        </>
      )}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <Scene>
          <UntilLanguageChanges>{children}</UntilLanguageChanges>
        </Scene>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Atlas" getComponent={() => AtlasScreen} />
      <Tab.Screen name="Map" getComponent={() => MapScreen} />
      <Tab.Screen name="Medals" getComponent={() => MedalsScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
