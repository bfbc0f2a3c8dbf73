import { COUNTRIES, countryOf } from '@/countries/catalog';
import { CONTINENTS } from '@/countries/types';

import { card, Student, wrongReply } from '../../../tools/testing/student';
import { fillOf, tileAt, tileGrid } from './tiles';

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

test('a tile fills as its flag is learned, and stays far from full until it is mastered', () => {
  const fills = [
    undefined,
    card('JP', { stage: 'new', stability: 0.5, lastCorrectStreak: 0 }),
    card('JP', { stability: 18, lastCorrectStreak: 1 }),
    card('JP', { stability: 18, lastCorrectStreak: 2 }),
    card('JP', { stability: 400, lastCorrectStreak: 9 }),
    card('JP', { stage: 'mastered' }),
  ].map((each) => Math.round(100 * fillOf(each)));
  expect(fills).toEqual([0, 30, 43, 55, 70, 100]);
});

test('a miss drains the tile of a flag that was mastered long ago', () => {
  const cards = [card('JP', { stage: 'mastered', stability: 400, lastCorrectStreak: 9 })];
  const student = new Student({ cards, params: { newPerDay: 0 } });
  student.play(wrongReply, { screens: 1 });
  expect(fillOf(student.state.cards.JP)).toBe(0.3);
});

test('a touch anywhere on a tile means that tile, and one on the open sea means none', () => {
  const { tiles } = tileGrid('world');
  for (const tile of tiles) {
    for (const into of [0.01, 0.5, 0.99]) expect(tileAt(tiles, tile.x + into, tile.y + 1 - into)).toBe(tile);
  }
  const island = { x: 4, y: 4 };
  expect(tileAt([island], 5.5, 4.5)).toBe(island);
  expect(tileAt([island], 6.5, 4.5)).toBeUndefined();
});
