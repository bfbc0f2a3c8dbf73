import type { TabRoutes } from '@/screens/routes';

export const TABS = [
  { route: 'Home', key: 'home', icon: 'home' },
  { route: 'Atlas', key: 'atlas', icon: 'book' },
  { route: 'Map', key: 'map', icon: 'map' },
  { route: 'Medals', key: 'medals', icon: 'medal' },
  { route: 'More', key: 'more', icon: 'ellipsis-horizontal-circle' },
] as const satisfies { route: keyof TabRoutes; key: string; icon: string }[];
