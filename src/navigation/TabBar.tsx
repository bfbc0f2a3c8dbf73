import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@/components/button/Tappable';
import { Pill } from '@/components/stats/Pill';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { planAtom } from '@/state/courseViews';
import { useTheme } from '@/theme/theme';

import type { TabRoutes } from '@/screens/routes';
import { useStyles } from './TabBar.styles';

const TABS = [
  { route: 'Home', key: 'home', icon: 'home' },
  { route: 'Atlas', key: 'atlas', icon: 'book' },
  { route: 'Map', key: 'map', icon: 'map' },
  { route: 'Medals', key: 'medals', icon: 'medal' },
  { route: 'More', key: 'more', icon: 'ellipsis-horizontal-circle' },
] as const satisfies { route: keyof TabRoutes; key: string; icon: string }[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText, tablet } = useTheme();
  const plan = useAtomValue(planAtom);
  // Once the goal is met, nothing is owed.
  const due = plan.done ? 0 : plan.due;
  // Five large labels can't share a phone's width; the top bar names the chosen tab in full size.
  const labelled = tablet || !largeText;
  return (
    <View role="navigation" style={[styles.ground, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, key, icon }, index) => {
          const selected = state.index === index;
          const title = t(`tabs.${key}`);
          const showsDue = route === 'Home' && due > 0;
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={selected}
              label={showsDue ? `${title}, ${t('tabs.due', { count: due })}` : title}
              testID={`tab-${key}`}
              style={styles.tab}
              onPress={() => navigation.navigate(route)}
            >
              <View style={[styles.icon, selected && styles.selected]}>
                <Icon name={selected ? icon : `${icon}-outline`} colour={selected ? 'onAccent' : 'body'} />
              </View>
              {labelled && (
                <Text variant="tab" colour={selected ? 'heading' : 'body'} centred>
                  {title}
                </Text>
              )}
              {showsDue && !labelled && <View style={styles.dueDot} />}
              {showsDue && labelled && (
                <View style={styles.due} testID="due-badge">
                  <Pill label={String(due)} tone="coral" />
                </View>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
