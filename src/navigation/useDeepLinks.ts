import { type NavigationContainerRefWithCurrent, useNavigationContainerRef } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { atom } from 'jotai';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { store } from '@/state/store';

import { routeFor } from './linkRoutes';
import type { StackRoutes } from '@/screens/routes';

/** It outlives the navigator, so that starting over after a fault does not follow the same link again. */
const waitingLinkAtom = atom(Linking.getLinkingURL());

/** Follows the link that started the app, and each later one. Before onboarding is over, a link waits. */
export function useDeepLinks(onboarded: boolean): NavigationContainerRefWithCurrent<StackRoutes> {
  const container = useNavigationContainerRef<StackRoutes>();

  useEffect(() => {
    const follow = (url: string): void => {
      const route = routeFor(url);
      container.resetRoot({ index: route ? 1 : 0, routes: [{ name: 'Tabs' }, ...(route ? [route] : [])] });
    };
    const waiting = store.get(waitingLinkAtom);
    if (onboarded && waiting !== null) {
      store.set(waitingLinkAtom, null);
      // With no route to open, Home is already showing.
      if (routeFor(waiting)) follow(waiting);
    }
    // A browser loads the page anew for a link, and there expo-linking reports any window message as one.
    if (Platform.OS === 'web') return;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (onboarded) follow(url);
      else store.set(waitingLinkAtom, url);
    });
    return () => subscription.remove();
  }, [container, onboarded]);

  return container;
}
