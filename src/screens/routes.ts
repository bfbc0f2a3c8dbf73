import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Iso2 } from '@/countries/types';
import type { CourseEvent } from '@/features/course';

export type TabRoutes = Record<'Home' | 'Atlas' | 'Map' | 'Medals' | 'More', undefined>;

export type PlainRoute =
  | 'Onboarding'
  | 'MindScan'
  | 'Rescan'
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
  Lesson: Extract<CourseEvent, { type: 'startLesson' | 'learnMore' | 'startCheck' }>;
  FlagDetail: { iso2: Iso2 };
  Fix: { timed: boolean };
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how React Navigation learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
