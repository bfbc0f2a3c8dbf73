import { COUNTRIES, countriesIn } from '@/countries/catalog';

import { medalId, medalProgress, nearestMedal } from './medals';

const mastering = (countries) =>
  Object.fromEntries(countries.map(({ iso2 }) => [iso2, { stage: 'mastered' }]));
const nearest = (countries, awards) => nearestMedal(medalProgress(mastering(countries), awards));

test('the nearest medal is the one that takes the fewest more flags', () => {
  expect(nearest([])).toMatchObject({ continent: 'SA', next: { tier: 'bronze', needed: 3 } });
  expect(nearest(countriesIn('AF').slice(0, 26))).toMatchObject({
    continent: 'AF',
    mastered: 26,
    next: { tier: 'silver', needed: 27 },
  });
  expect(nearest(COUNTRIES)).toBeUndefined();
});

test('a medal kept through a lapse is not offered again', () => {
  const lapsed = countriesIn('SA').slice(0, 1);
  expect(nearest(lapsed, [{ id: medalId('SA', 'bronze') }])).toMatchObject({ continent: 'OC' });
});
