import * as fc from 'fast-check';
import * as v from 'valibot';

import { COUNTRIES } from '@/countries/catalog';
import { DAY_MS, isoDate, utcDay } from '@/lib/calendar';

import { attemptFor, DailyAttemptSchema, guess, isFinished, lastGame, shareGrid, timeLeft } from './attempt';
import { dailyFlag, msUntilNextFlag } from './schedule';
import { revealedTiles } from './tiles';

const CODES = COUNTRIES.map((country) => country.iso2);
const WRONG = ['FR', 'DE', 'IT', 'ES', 'PL', 'CZ'];
const at = (time: string) => Date.parse(time);
const moldova = attemptFor([], at('2027-01-06T12:00Z'));
const after = (guesses: string[], attempt = moldova) => guesses.reduce(guess, attempt);
const openCount = (attempt) => revealedTiles(attempt).filter(Boolean).length;

describe('the flag of the day', () => {
  test.each([
    ['1970-01-01', 'AD'],
    ['2027-01-01', 'KI'],
    ['2027-01-06', 'MD'],
    ['2027-01-07', 'CM'],
    ['2027-12-31', 'GH'],
    ['2028-02-29', 'MC'],
    ['2030-06-15', 'UA'],
    ['2036-12-31', 'MG'],
  ])('on %s is %s in every release', (date, iso2) => {
    expect(dailyFlag(utcDay(at(date)))).toBe(iso2);
  });

  test.each(['2027-01-01', '1965-01-01'])('any 195 days in ten years from %s show every flag', (date) => {
    const flags = Array.from({ length: 3653 }, (_, offset) => dailyFlag(utcDay(at(date)) + offset));
    expect(flags.slice(0, 195).sort()).toEqual([...CODES].sort());
    expect(flags.slice(195)).toEqual(flags.slice(0, -195));
  });

  test.each(['2027-01-06T14:30-08:00', '2027-01-06T23:30+01:00', '2027-01-07T12:30+14:00'])(
    'Los Angeles, Prague and Kiritimati agree at %s',
    (time) => {
      expect(attemptFor([], at(time))).toEqual(moldova);
      expect(msUntilNextFlag(at(time))).toBe(90 * 60_000);
    },
  );

  test('at midnight UTC the next flag is a whole day away', () => {
    expect(msUntilNextFlag(at('2027-01-07T00:00Z'))).toBe(DAY_MS);
  });
});

describe('an attempt', () => {
  test('keeps its date, flag and guesses across midnight UTC and a restart', () => {
    const stored = JSON.stringify(guess(attemptFor([], at('2027-01-06T23:59Z')), 'FR'));
    const restored = v.parse(DailyAttemptSchema, JSON.parse(stored));
    expect(guess(attemptFor([restored], at('2027-01-07T00:01Z')), 'MD')).toEqual({
      date: '2027-01-06',
      iso2: 'MD',
      guesses: ['FR', 'MD'],
      solved: true,
    });
  });

  test.each([
    ['finished', ['MD'], '2027-01-07T00:01Z'],
    ['not begun', [], '2027-01-07T00:01Z'],
    ['left half done', ['FR'], '2027-01-07T01:00Z'],
  ])('gives way to the new flag when %s', (_, guesses, time) => {
    expect(attemptFor([after(guesses)], at(time))).toMatchObject({ date: '2027-01-07', guesses: [] });
  });

  test('is the only one of its date, even when the clock is set back', () => {
    const lost = after(WRONG);
    const next = guess(attemptFor([lost], at('2027-01-07T12:00Z')), 'FR');
    expect(attemptFor([next, lost], at('2027-01-06T18:00Z'))).toBe(lost);
  });

  test('spends one guess on a country guessed twice', () => {
    expect(after(['FR', 'FR']).guesses).toEqual(['FR']);
  });

  test.each([[['MD']], [WRONG]])('does not change once finished by %j', (guesses) => {
    const finished = after(guesses);
    expect(isFinished(finished)).toBe(true);
    expect(after(['JP', 'MD'], finished)).toBe(finished);
  });

  test('refuses a guess that is no country', () => {
    expect(() => guess(moldova, 'XX')).toThrow('"XX"');
  });

  test.each([
    [['MD'], '🟩'],
    [['FR', 'DE', 'MD'], '🟥🟥🟩'],
    [[...WRONG.slice(1), 'MD'], '🟥🟥🟥🟥🟥🟩'],
    [WRONG, '🟥🟥🟥🟥🟥🟥⬛'],
  ])('shares %j as %s', (guesses, grid) => {
    expect(shareGrid(after(guesses))).toBe(grid);
  });

  test.each([
    { date: '2027-02-30' },
    { date: '6.1.2027' },
    { iso2: 'md' },
    { guesses: ['XX'] },
    { guesses: ['FR', 'FR'] },
    { guesses: [...WRONG, 'JP'] },
    { guesses: ['MD'] },
    { guesses: ['MD', 'FR'], solved: true },
    { solved: true },
  ])('is not read back with %j', (fault) => {
    expect(v.is(DailyAttemptSchema, { ...moldova, ...fault })).toBe(false);
  });

  test('stays valid through any game, opening one more tile per wrong guess and all at the end', () => {
    const picks = fc.array(fc.constantFrom('answer', 'JP', 'BR', ...WRONG), { maxLength: 12 });
    const game = fc.property(fc.integer({ min: 0, max: 40_000 }), picks, (day, codes) => {
      let attempt = attemptFor([], day * DAY_MS);
      expect(openCount(attempt)).toBe(0);
      for (const code of codes) {
        const before = revealedTiles(attempt);
        attempt = guess(attempt, code === 'answer' ? attempt.iso2 : code);
        expect(v.is(DailyAttemptSchema, attempt)).toBe(true);
        expect(openCount(attempt)).toBe(isFinished(attempt) ? 6 : attempt.guesses.length);
        expect(revealedTiles(attempt).some((open, tile) => before[tile] && !open)).toBe(false);
      }
    });
    fc.assert(game, { seed: 1 });
  });
});

describe('a game begun at 15:30 in Los Angeles', () => {
  const begun = after(['FR']);
  const inLosAngeles = (time: string) => at(`2027-01-06T${time}-08:00`);

  test('counts down to the new flag, then through its extra hour', () => {
    expect(timeLeft(begun, inLosAngeles('15:30'))).toEqual({ ms: 30 * 60_000, overtime: false });
    expect(timeLeft(begun, inLosAngeles('16:10'))).toEqual({ ms: 50 * 60_000, overtime: true });
    expect(timeLeft(begun, inLosAngeles('17:00'))).toBeNull();
    expect(timeLeft(moldova, inLosAngeles('16:00'))).toBeNull();
  });

  test('gives its answer once it is gone, and no sooner', () => {
    expect(lastGame([begun], '2027-01-07', inLosAngeles('16:59'))).toBeNull();
    expect(lastGame([begun], '2027-01-07', inLosAngeles('17:10'))).toBe(begun);
    const older = { ...begun, date: '2026-12-01' };
    expect(lastGame([begun, older], '2027-03-01', at('2027-03-01T12:00Z'))).toBe(begun);
  });
});

test('the date alone picks the tiles, and each comes first on some day of a week', () => {
  expect(revealedTiles(after(['FR', 'DE']))).toEqual(revealedTiles({ ...after(['JP', 'BR']), iso2: 'NP' }));
  const firsts = Array.from({ length: 7 }, (_, offset) =>
    revealedTiles({ ...after(['FR']), date: isoDate(20_824 + offset) }).indexOf(true),
  );
  expect(new Set(firsts).size).toBe(6);
});
