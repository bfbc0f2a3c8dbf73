import { type NavigationContainerRefWithCurrent, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StackRoutes } from '@/screens/routes';
import { closeTipSheet } from '@/state/tips';

import { receiveLinks } from './incomingLinks';
import { routeFor } from './linkRoutes';

/** Follows the link that opened the app, and each later one. Before onboarding is over, a link waits. */
export function useDeepLinks(onboarded: boolean): NavigationContainerRefWithCurrent<StackRoutes> {
  const container = useNavigationContainerRef<StackRoutes>();

  useEffect(() => {
    if (!onboarded) return;
    return receiveLinks((url) => {
      closeTipSheet();
      const route = routeFor(url);
      // With no route to open and none to go back from, Home is already showing.
      if (!route && !container.canGoBack()) return;
      container.resetRoot({ index: route ? 1 : 0, routes: [{ name: 'Tabs' }, ...(route ? [route] : [])] });
    });
  }, [container, onboarded]);

  return container;
}
