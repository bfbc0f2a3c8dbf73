import * as fc from 'fast-check';

import { COUNTRIES } from '@/countries/catalog';

import { DIRECTIONS, wayBetween } from './way';

test.each([
  ['ES', 'FR', 'NE', 850],
  ['DE', 'PL', 'E', 630],
  ['EG', 'ZA', 'S', 6200],
  ['US', 'CN', 'W', 11_300],
  ['AU', 'NZ', 'SE', 4100],
  ['TO', 'FJ', 'NW', 800],
  ['BR', 'MX', 'NW', 6600],
])('from %s, %s lies %s, about %i km away', (from, to, direction, km) => {
  const way = wayBetween(from, to);
  expect(way.direction).toBe(direction);
  expect(Math.abs(way.km / km - 1)).toBeLessThan(0.1);
});

test('any two countries lie apart, and the way back is as long and opposite', () => {
  const country = fc.constantFrom(...COUNTRIES.map(({ iso2 }) => iso2));
  const thereAndBack = fc.property(country, country, (a, b) => {
    fc.pre(a !== b);
    const [there, back] = [wayBetween(a, b), wayBetween(b, a)];
    expect(there.km).toBeGreaterThan(0);
    expect(back.km).toBe(there.km);
    expect(Math.abs(DIRECTIONS.indexOf(there.direction) - DIRECTIONS.indexOf(back.direction))).toBe(4);
  });
  fc.assert(thereAndBack, { seed: 1, numRuns: 1000 });
});
