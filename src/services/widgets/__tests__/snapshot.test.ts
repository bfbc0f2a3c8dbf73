import * as fc from 'fast-check';

import { countryOf } from '@/countries/catalog';
import { guess } from '@/features/daily/attempt';
import { frameAt } from '@/features/widget/snapshot';
import { DAY_MS } from '@/lib/calendar';

import { NEMESES, NOW, snapshotWith, TODAY, TWO_WRONG } from './snapshots';

const COVERED = ['', '', '', '', '', ''];

test('for two weeks unopened, Daily has the UTC date of the moment; after that it claims none', () => {
  const snapshot = snapshotWith({ attempts: [TWO_WRONG] });
  fc.assert(
    fc.property(fc.integer({ min: Date.parse('2027-01-07'), max: NOW + 14 * DAY_MS }), (at) => {
      expect(frameAt(snapshot, at, {}).daily).toMatchObject({
        title: `Daily Flag · Jan ${new Date(at).getUTCDate()}`,
        status: 'Guess today’s flag',
        tiles: COVERED,
      });
    }),
    { seed: 6 },
  );
  expect(frameAt(snapshot, NOW + 60 * DAY_MS, {}).daily.title).toBe('Daily Flag');
});

test.each([
  ['not begun', TODAY, 0, 'Guess today’s flag'],
  ['under way', TWO_WRONG, 2, 'Guesses left: 4'],
  ['solved', guess(TWO_WRONG, TODAY.iso2), 0, 'Solved!'],
  ['lost', ['IT', 'ES', 'PL', 'CZ'].reduce(guess, TWO_WRONG), 0, 'A new flag is on its way'],
])('a game %s never gives its answer away', (_, attempt, openTiles, status) => {
  const { daily } = snapshotWith({ attempts: [attempt] }).frames[0];
  expect(daily.status).toBe(status);
  expect(daily.tiles.filter(Boolean)).toHaveLength(openTiles);
  expect(JSON.stringify(daily)).not.toContain(countryOf(TODAY.iso2).names.en);
});

test('Next goes round each day’s deck, and five days hold all 195 in the app’s language', () => {
  const seen = new Set();
  for (const { random, currentIso2 } of snapshotWith({ language: 'cs' }).frames.slice(0, 5)) {
    for (let flag = random.deck[currentIso2]; !seen.has(flag.name); flag = random.deck[flag.next]) {
      seen.add(flag.name);
    }
  }
  expect(seen.size).toBe(195);
  expect(seen).toContain('Německo');
});

test('a widget keeps its mode from day to day, and gets a new flag', () => {
  const snapshot = snapshotWith();
  const chosen = { mode: 'nemesis', currentIso2: Object.keys(snapshot.frames[0].random.deck)[7] };
  expect(frameAt(snapshot, NOW, chosen)).toMatchObject(chosen);
  expect(frameAt(snapshot, NOW + DAY_MS, chosen)).toMatchObject({ ...snapshot.frames[1], mode: 'nemesis' });
});

test('misses that grow old leave the Nemesis list while the app is closed', () => {
  const snapshot = snapshotWith({ nemesisAt: (at) => (at < NOW + 2 * DAY_MS ? NEMESES : []) });
  expect(frameAt(snapshot, NOW, {}).nemesis.rows.map(({ name }) => name)).toEqual(['Chad', 'Nepal']);
  expect(frameAt(snapshot, NOW + 3 * DAY_MS, {}).nemesis.rows).toEqual([]);
});

test('a clock set back before the snapshot shows its first frame', () => {
  expect(frameAt(snapshotWith(), NOW - DAY_MS, {}).from).toBe(NOW);
});
