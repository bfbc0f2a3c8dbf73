import { type NavigationContainerRefWithCurrent, useNavigationContainerRef } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useRef } from 'react';

import { routeFor } from './linkRoutes';
import type { StackRoutes } from './routes';

/** Follows the link that started the app, and each later one. Before onboarding is over, a link waits. */
export function useDeepLinks(onboarded: boolean): NavigationContainerRefWithCurrent<StackRoutes> {
  const container = useNavigationContainerRef<StackRoutes>();
  const waiting = useRef(Linking.getLinkingURL());

  useEffect(() => {
    const follow = (url: string): void => {
      const route = routeFor(url);
      container.resetRoot({ index: route ? 1 : 0, routes: [{ name: 'Tabs' }, ...(route ? [route] : [])] });
    };
    if (onboarded && waiting.current !== null) {
      // With no route to open, Home is already showing.
      if (routeFor(waiting.current)) follow(waiting.current);
      waiting.current = null;
    }
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (onboarded) follow(url);
      else waiting.current = url;
    });
    return () => subscription.remove();
  }, [container, onboarded]);

  return container;
}
