import type { Iso2 } from '@/countries/types';

export const LINK_SCHEME = 'flaglearning';

/** In React Navigation's path syntax. */
export const LINK_PATHS = {
  home: 'home',
  daily: 'daily',
  nemesis: 'nemesis',
  country: 'atlas/:iso2',
} as const;

export function linkTo(screen: Exclude<keyof typeof LINK_PATHS, 'country'>): string {
  return `${LINK_SCHEME}://${LINK_PATHS[screen]}`;
}

export function linkToCountry(iso2: Iso2): string {
  return `${LINK_SCHEME}://${LINK_PATHS.country.replace(':iso2', iso2)}`;
}
