import { COUNTRIES } from '../catalog';
import { drawGlobe, drawLocator } from '.';
import world from './world.json';

/** Under a flag on a small phone, and beside it. */
const SIZES = [
  [311, 84],
  [116, 120],
];

const ringsOf = (path) =>
  path
    .split('M')
    .slice(1)
    .map((ring) => [...ring.matchAll(/([-\d.]+) ([-\d.]+)/g)].map(([, x, y]) => [+x, +y]));

/** By the non-zero rule, as SVG fills a path. */
function covers(rings, [x, y]) {
  let turns = 0;
  for (const ring of rings) {
    ring.forEach(([x1, y1], index) => {
      const [x2, y2] = ring[(index + 1) % ring.length];
      if (y1 > y !== y2 > y && x < x1 + ((y - y1) / (y2 - y1)) * (x2 - x1)) turns += Math.sign(y2 - y1);
    });
  }
  return turns !== 0;
}

/** The textbook's formulas for a globe turned to the country, which share no code with the app's. */
function seenFromAbove(iso2, place) {
  const { sin, cos } = Math;
  const [lon0, lat0, lon, lat] = [...world.frames[iso2][0], ...place].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  return {
    x: cos(lat) * sin(lon - lon0),
    y: sin(lat0) * cos(lat) * cos(lon - lon0) - cos(lat0) * sin(lat),
    cosine: sin(lat0) * sin(lat) + cos(lat0) * cos(lat) * cos(lon - lon0),
  };
}

function whatIsAt(iso2, place) {
  const [width, height] = [900, 600];
  const [halfWidth, halfHeight] = world.frames[iso2][2];
  const { x, y, cosine } = seenFromAbove(iso2, place);
  const scale = (Math.min(width / halfWidth, height / halfHeight) / 2) * Math.sqrt(2 / (1 + cosine));
  const point = [x * scale, y * scale];
  const { country, otherLand } = drawLocator(iso2, width, height);
  if (Math.abs(point[0]) > width / 2 || Math.abs(point[1]) > height / 2) return 'out of view';
  if (covers(ringsOf(country), point)) return 'the country';
  return covers(ringsOf(otherLand), point) ? 'other land' : 'sea';
}

test.each(SIZES)(
  'at %i by %i, every country is in view with other land, and is plain to see or ringed',
  (width, height) => {
    const faults = COUNTRIES.flatMap(({ iso2 }) => {
      const { country, otherLand, ring } = drawLocator(iso2, width, height);
      const inView = (path) =>
        ringsOf(path)
          .flat()
          .filter(([x, y]) => Math.abs(x) < width / 2 && Math.abs(y) < height / 2);
      const own = inView(country);
      const span = (axis) =>
        Math.max(...own.map((point) => point[axis])) - Math.min(...own.map((point) => point[axis]));
      return [
        /NaN|Infinity/.test(country + otherLand) && `${iso2} has a broken path`,
        own.length === 0 && `${iso2} is out of view`,
        inView(otherLand).length < 20 && `${iso2} has no neighbours`,
        !ring && Math.max(span(0), span(1)) < 10 && `${iso2} is a speck`,
        ring && (ring.rx > width / 2 || ring.ry > height / 2) && `${iso2} has a cropped ring`,
      ].filter(Boolean);
    });
    expect(faults).toEqual([]);
  },
);

test('only the very small get a ring', () => {
  const ringed = (iso2) => drawLocator(iso2, 311, 140).ring !== null;
  expect(['VA', 'MC', 'SG', 'MT', 'NR', 'TV', 'KI', 'MV'].filter((iso2) => !ringed(iso2))).toEqual([]);
  expect(['CZ', 'CL', 'JP', 'ZA', 'RU', 'NZ'].filter(ringed)).toEqual([]);
});

test.each([
  ['BF', 'Ouagadougou', [-1.5, 12.4], 'the country'],
  ['BF', 'Bamako', [-8, 12.6], 'other land'],
  ['BF', 'the Gulf of Guinea', [-1, 4], 'sea'],
  ['ZA', 'the middle of Lesotho', [28.3, -29.6], 'other land'],
  ['RU', 'Chukotka, east of the date line', [-177, 67], 'the country'],
  ['RU', 'Chukotka, west of the date line', [177, 67], 'the country'],
  ['US', 'Alaska', [-150, 64], 'the country'],
  ['FJ', 'Viti Levu', [178, -17.8], 'the country'],
  ['FJ', 'the sea east of the date line', [-177, -22], 'sea'],
  ['UA', 'Simferopol', [34.1, 45], 'the country'],
  ['CY', 'the north of the island', [33.6, 35.25], 'the country'],
  ['SO', 'Hargeisa', [44.1, 9.6], 'the country'],
  ['MA', 'Western Sahara', [-13, 25], 'other land'],
])('on the map of %s, %s at %j is %s', (iso2, _, place, expected) => {
  expect(whatIsAt(iso2, place)).toBe(expected);
});

test('every globe has land on the continents and sea in the oceans', () => {
  const places = [
    ...[
      [20, 5],
      [100, 55],
      [-100, 42],
      [-58, -10],
      [134, -24],
    ].map((place) => [place, true]),
    ...[
      [-150, 5],
      [-40, 28],
      [80, -25],
      [-15, -30],
      [165, 25],
    ].map((place) => [place, false]),
  ];
  const wrong = COUNTRIES.flatMap(({ iso2 }) => {
    const globe = ringsOf(drawGlobe(iso2, 100));
    return places
      .filter(([place, land]) => {
        const { x, y, cosine } = seenFromAbove(iso2, place);
        return cosine > 0.3 && covers(globe, [100 * x, 100 * y]) !== land;
      })
      .map(([place]) => `${iso2} at ${place}`);
  });
  expect(wrong).toEqual([]);
});
