import type { NavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from '@/screens/routes';

/** On a phone, React Navigation hears Back itself. */
export function useBrowserBack(_container: NavigationContainerRef<StackRoutes>): void {}
