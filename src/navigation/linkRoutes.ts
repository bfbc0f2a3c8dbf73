import { getStateFromPath } from '@react-navigation/native';

import { isIso2 } from '@/countries/catalog';
import { LINK_PATHS } from '@/features/links';

const SCREENS = { Daily: LINK_PATHS.daily, Nemesis: LINK_PATHS.nemesis, FlagDetail: LINK_PATHS.country };
const SCHEME_OR_WEB_ORIGIN = /^(https?:\/\/[^/]*|[^:]*:)/;

/** The screen that a link puts on top of Home. An unknown link has none. */
export function routeFor(url: string): { name: string; params?: object } | undefined {
  const [path = ''] = url.toLowerCase().replace(SCHEME_OR_WEB_ORIGIN, '').split(/[?#%]/);
  const route = getStateFromPath(path, { screens: SCREENS })?.routes[0];
  if (route?.name !== 'FlagDetail') return route && { name: route.name };
  const iso2 = (route.params as { iso2: string }).iso2.toUpperCase();
  return isIso2(iso2) ? { name: route.name, params: { iso2 } } : undefined;
}
