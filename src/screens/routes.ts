import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Iso2 } from '@/countries/types';

export type TabRoutes = Record<'Home' | 'Atlas' | 'Map' | 'Medals' | 'More', undefined>;

export type PlainRoute =
  | 'Onboarding'
  | 'MindScan'
  | 'Restore'
  | 'Nemesis'
  | 'Daily'
  | 'CourseSettings'
  | 'MindCard'
  | 'Notifications'
  | 'Language'
  | 'Theme'
  | 'Backup'
  | 'Parents';

export type StackRoutes = Record<PlainRoute, undefined> & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Lesson: { start: 'startLesson' | 'learnMore' };
  FlagDetail: { iso2: Iso2 };
  Fix: { timed: boolean };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how React Navigation learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
