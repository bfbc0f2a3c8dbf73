import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useAtomValue } from 'jotai';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/button/Tappable';
import { Pill } from '@/components/stats/Pill';
import { Icon } from '@/components/text/Icon';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import { planAtom } from '@/state/courseViews';
import { useTheme } from '@/theme/theme';

import { useStyles } from './TabBar.styles';
import { TABS } from './tabList';

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  selected: boolean;
  due: number;
}

const Tab = memo(function Tab({ tab: { route, key, icon }, selected, due, navigation }: TabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText, tablet } = useTheme();
  // Five large labels can't share a phone's width; the top bar names the chosen tab in full size.
  const labelled = tablet || !largeText;
  const title = t(`tabs.${key}`);
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      label={due > 0 ? `${title}, ${t('tabs.due', { count: due })}` : title}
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
      {due > 0 && !labelled && <View style={styles.dueDot} />}
      {due > 0 && labelled && (
        <View style={styles.due} testID="due-badge">
          <Pill label={String(due)} tone="coral" />
        </View>
      )}
    </Tappable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const plan = useAtomValue(planAtom);
  // Once the goal is met, nothing is owed.
  const due = plan.done ? 0 : plan.due;
  return (
    <View role="navigation" style={[styles.ground, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab, index) => (
          <Tab
            key={tab.key}
            tab={tab}
            selected={state.index === index}
            due={tab.route === 'Home' ? due : 0}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
