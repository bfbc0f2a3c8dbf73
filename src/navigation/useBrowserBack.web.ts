import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { StackRoutes } from '@/screens/routes';
import { onboardedAtom } from '@/state/courseViews';
import { tipSheetOpenAtom } from '@/state/overlays';
import { store } from '@/state/store';
import { closeTipSheet } from '@/state/tips';

import { routeFor } from './linkRoutes';

type Container = NavigationContainerRef<StackRoutes>;

/** How many times Back has something to close: the tip sheet, each screen, and a tab other than Home. */
function layersOpen(container: Container): number {
  const stack = container.getRootState();
  const onOtherTab = Boolean(stack?.routes[0]?.state?.index);
  return (stack?.index ?? 0) + Number(onOtherTab) + Number(store.get(tipSheetOpenAtom));
}

const entriesBehind = (): number => history.state?.entriesBehind ?? 0;

/** A link stays in the address bar while it waits or its screen shows, so that only then a reload follows it. */
function addressFor(container: Container): string {
  const [linked, shown] = [routeFor(location.href), container.getCurrentRoute()];
  const showing =
    linked?.name === shown?.name && JSON.stringify(linked?.params) === JSON.stringify(shown?.params);
  return showing || !store.get(onboardedAtom) ? location.pathname : '/';
}

/**
 * Makes the browser's Back act like Android's, by keeping a history entry in hand for each open layer. Entries name
 * no screen: with React Navigation's `linking`, Forward and a reload would open a lesson that has ended.
 */
export function useBrowserBack(container: Container): void {
  useEffect(() => {
    let position = entriesBehind();

    const keepUp = (): void => {
      const address = addressFor(container);
      if (address !== location.pathname) history.replaceState(history.state, '', address);
      while (position < layersOpen(container)) history.pushState({ entriesBehind: ++position }, '');
    };

    const onTravel = (): void => {
      const wentBack = entriesBehind() < position;
      position = entriesBehind();
      if (!wentBack) return;
      const open = layersOpen(container);
      // The app's own back buttons leave entries over. On Home they are passed, and the page is left.
      if (open === 0) return history.back();
      for (let left = open; left > Math.min(open - 1, position); left--) {
        if (store.get(tipSheetOpenAtom)) closeTipSheet();
        else container.goBack();
      }
    };

    // The new screen does not wait for the browser's history.
    const keepUpSoon = (): void => void setTimeout(keepUp);
    const stops = [container.addListener('state', keepUpSoon), store.sub(tipSheetOpenAtom, keepUpSoon)];
    addEventListener('popstate', onTravel);
    return () => {
      stops.forEach((stop) => stop());
      removeEventListener('popstate', onTravel);
    };
  }, [container]);
}
