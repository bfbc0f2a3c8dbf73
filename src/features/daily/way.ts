import type { Iso2 } from '@/countries/types';

import centres from './centres.json';

export const DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export interface Way {
  km: number;
  direction: (typeof DIRECTIONS)[number];
}

const EARTH_RADIUS_KM = 6371;
const TURN = 2 * Math.PI;

function centreOf(iso2: Iso2): { longitude: number; latitude: number } {
  const [longitude, latitude] = (centres as Record<Iso2, number[]>)[iso2]!;
  return { longitude: (longitude! / 360) * TURN, latitude: (latitude! / 360) * TURN };
}

const mercator = (latitude: number): number => Math.atanh(Math.sin(latitude));

/**
 * From the middle of one country to the middle of another. The distance is the shortest over the globe, but
 * the direction is as a wall map shows it: the shortest way from the United States to China sets off north.
 */
export function wayBetween(from: Iso2, to: Iso2): Way {
  const [a, b] = [centreOf(from), centreOf(to)];
  const apart = b.longitude - a.longitude;
  const eastward = apart - TURN * Math.round(apart / TURN);
  const cosine =
    Math.sin(a.latitude) * Math.sin(b.latitude) +
    Math.cos(a.latitude) * Math.cos(b.latitude) * Math.cos(apart);
  const km = EARTH_RADIUS_KM * Math.acos(cosine);
  const step = km < 1000 ? 10 : 100;
  const bearing = Math.atan2(eastward, mercator(b.latitude) - mercator(a.latitude));
  return {
    km: Math.round(km / step) * step,
    direction: DIRECTIONS.at(Math.round((bearing / TURN) * DIRECTIONS.length))!,
  };
}
