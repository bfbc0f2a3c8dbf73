import { COUNTRIES } from '@/countries/catalog';
import { describeFlag } from '@/countries/descriptions';
import { translatorFor } from '@/i18n/translator';

import { spokenClue } from './clue';

const t = translatorFor('en');
const clueAfter = (iso2: string, misses: number) =>
  spokenClue({ date: '2027-01-06', iso2, guesses: Array(misses).fill('AD'), solved: false }, t);

test('the clue grows with the open tiles', () => {
  expect(clueAfter('GH', 0)).toBe('');
  expect(clueAfter('GH', 1)).toMatch(/colours: red, yellow, green, black/);
  expect(clueAfter('GH', 1)).not.toMatch(/stripes/);
  expect(clueAfter('GH', 2)).toMatch(/stripes/);
  expect(clueAfter('GH', 2)).not.toMatch(/star/);
  expect(clueAfter('GH', 3)).toContain(describeFlag('GH', t));
});

test('no clue names its country', () => {
  const naming = COUNTRIES.filter(({ iso2, names }) =>
    [1, 2, 3, 4, 5].some((misses) => clueAfter(iso2, misses).includes(names.en)),
  );
  expect(naming).toEqual([]);
});
