import { COUNTRIES, countryOf } from '@/countries/catalog';
import { CONTINENTS } from '@/countries/types';

import { tileGrid } from './tiles';

test.each(['world', ...CONTINENTS] as const)(
  '%s: each country has its own cell, and keeps its bearings',
  (area) => {
    const { columns, rows, tiles } = tileGrid(area);
    const expected = COUNTRIES.filter(({ continent }) => area === 'world' || continent === area);
    expect(tiles.map(({ iso2 }) => iso2).sort()).toEqual(expected.map(({ iso2 }) => iso2).sort());
    expect(new Set(tiles.map(({ x, y }) => `${x},${y}`)).size).toBe(tiles.length);

    for (const [axis, length] of [
      ['x', columns],
      ['y', rows],
    ] as const) {
      const places = tiles
        .map((tile) => ({ here: tile[axis], world: countryOf(tile.iso2).tilePos[axis] }))
        .sort((a, b) => a.world - b.world)
        .map(({ here }) => here);
      expect(places).toEqual([...places].sort((a, b) => a - b));
      expect([places[0], places.at(-1)]).toEqual([0, length - 1]);
    }
  },
);
