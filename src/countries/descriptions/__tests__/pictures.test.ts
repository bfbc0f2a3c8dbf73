import { translatorFor } from '@/i18n/translator';

import { differingPart, flagDifference } from '..';
import { COUNTRIES, countryOf } from '../../catalog';
import { designOf } from '../designs';
import { featuresOf } from '../features';
import { colourOf } from '../vocabulary';
import { bandsOf, readFlag } from './pixels';

const REGIONS = {
  centre: [0.3, 0.25, 0.7, 0.75],
  leftOfCentre: [0.2, 0.25, 0.5, 0.75],
  left: [0, 0.3, 0.25, 0.7],
  right: [0.6, 0.2, 1, 0.8],
  top: [0.15, 0, 0.7, 0.45],
  bottom: [0.15, 0.6, 0.7, 1],
  topLeft: [0, 0, 0.35, 0.4],
  topRight: [0.65, 0, 1, 0.4],
  bottomLeft: [0, 0.6, 0.35, 1],
  bottomRight: [0.65, 0.6, 1, 1],
};

/** Points inside each colour of a layout without stripes, in the order that the layout lists them. */
// prettier-ignore
const SPOTS = {
  slanting: [[0.05, 0.1], [0.5, 0.5], [0.95, 0.9]],
  parted: [[0.9, 0.02], [0.9, 0.99]],
  diagonal: [[0.02, 0.4], [0.98, 0.6]],
  triangles: [[0.35, 0.2], [0.8, 0.5]],
  quarters: [[0.03, 0.03], [0.97, 0.03], [0.97, 0.97], [0.03, 0.97]],
  fan: [[0.1, 0.05], [0.5, 0.05], [0.95, 0.05], [0.98, 0.5], [0.98, 0.9]],
  pennants: [[0.1, 0.55]],
};

/** Armenia's apricot has the hue of other flags' gold. */
const seenAs = (iso2, shade) => (iso2 === 'AM' && shade === 'orange' ? 'yellow' : colourOf(shade));

const flags = new Map();
beforeAll(async () => {
  await Promise.all(COUNTRIES.map(async ({ iso2 }) => flags.set(iso2, await readFlag(iso2))));
}, 120_000);

const disagreeing = (agrees) =>
  COUNTRIES.map(({ iso2 }) => iso2).filter((iso2) => !agrees(designOf(iso2), flags.get(iso2), iso2));

/** The stripes' widths, from the first line across the picture that shows just the described stripes. */
function stripeWidths({ layout, colours, stripes, parts }, flag, iso2) {
  const line = parts.find((part) => part.kind === 'lines')?.colour;
  const expected = Array.from({ length: stripes ?? colours.length }, (_, index) =>
    seenAs(iso2, colours[index % colours.length]),
  );
  return (layout === 'flat' ? flag.columns : flag.rows)
    .map(bandsOf)
    .map((bands) => (line ? bands.filter((band) => band.colour !== line) : bands))
    .find((bands) => bands.map((band) => band.colour).join() === expected.join())
    ?.map((band) => band.width);
}

test('backgrounds have the described colours in the described order', () => {
  const wrong = disagreeing((design, flag, iso2) => {
    const colours = design.colours.map(colourOf);
    if (design.layout === 'plain') return flag.share(colours[0]) > 0.25;
    const spots = SPOTS[design.layout];
    if (spots) return spots.every(([x, y], index) => flag.colourAt(x, y) === colours[index]);
    return stripeWidths(design, flag, iso2) !== undefined;
  });
  expect(wrong).toEqual([]);
});

test("each shape's colour is found at its place", () => {
  const wrong = disagreeing(({ parts }, flag) =>
    parts.every(
      ({ colour, edge, place }) =>
        (!colour || flag.share(colourOf(colour), REGIONS[place]) > 0.001) && (!edge || flag.share(edge) > 0),
    ),
  );
  expect(wrong).toEqual([]);
});

test('a flag described without any part shows nothing but its background', () => {
  const wrong = disagreeing(({ colours, parts }, flag, iso2) => {
    const described = [...new Set(colours.map((shade) => seenAs(iso2, shade)))];
    return parts.length > 0 || described.reduce((sum, colour) => sum + flag.share(colour), 0) > 0.98;
  });
  expect(wrong).toEqual([]);
});

test('remarks on widths and proportions hold', () => {
  const wrong = disagreeing((design, flag, iso2) => {
    const { aspect } = countryOf(iso2);
    const isWidth = (pick, at) => {
      const widths = stripeWidths(design, flag, iso2);
      return widths.at(at ?? (widths.length - 1) / 2) === pick(...widths) && new Set(widths).size > 1;
    };
    const checks = {
      wideMiddle: () => isWidth(Math.max),
      thinMiddle: () => isWidth(Math.min),
      wideTop: () => isWidth(Math.max, 0),
      wideRight: () => isWidth(Math.max, -1),
      brightRed: () => flag.rgbAt(0.5, 0.1)[0] > 230,
      square: () => aspect === 1,
      nearlySquare: () => aspect > 1 && aspect < 1.3,
      veryLong: () => aspect > 2.2,
    };
    return design.remarks.every((remark) => checks[remark]());
  });
  expect(wrong).toEqual([]);
});

test.each([
  ['ID', 'MC', 0.5, 0.1],
  ['AT', 'LV', 0.5, 0.1],
  ['BH', 'QA', 0.9, 0.5],
  ['LU', 'NL', 0.5, 0.9],
  ['RO', 'TD', 0.1, 0.5],
])('as the hint says, %s has a brighter shade than %s', (bright, dark, x, y) => {
  const brightness = (iso2) => Math.max(...flags.get(iso2).rgbAt(x, y));
  expect(brightness(bright)).toBeGreaterThan(brightness(dark) + 15);
});

test.each([
  ['ID', 'MC'],
  ['QA', 'BH'],
])('as the hint says, %s is longer than %s', (long, short) => {
  expect(countryOf(long).aspect).toBeGreaterThan(countryOf(short).aspect * 1.15);
});

describe('boxes', () => {
  const edgesOf = ([left, top, width, height]) => [left, top, left + width, top + height];

  test('every placed feature has one, inside the flag and with the colour of its shape', () => {
    const wrong = disagreeing((design, flag, iso2) =>
      featuresOf(design).every(({ part: { place, box, colour } }) => {
        if (!box) return !place || iso2 === 'NP';
        const inside = edgesOf(box).every((edge) => edge >= 0 && edge <= 1);
        return inside && (!colour || flag.share(colourOf(colour), edgesOf(box)) > 0.01);
      }),
    );
    expect(wrong).toEqual([]);
  });

  test('outside them there is only background', () => {
    const wrong = disagreeing((design, flag, iso2) => {
      const boxes = featuresOf(design).map(({ part }) => part.box);
      if (boxes.includes(undefined)) return true;
      const lines = design.parts.filter(({ kind }) => kind === 'lines').map(({ colour }) => colour);
      const background = [...design.colours, ...lines].map((shade) => seenAs(iso2, shade));
      return flag.strayShare(background, boxes.map(edgesOf)) < 0.002;
    });
    expect(wrong).toEqual([]);
  });

  test('a line about one stripe rings a stripe of that colour', () => {
    const t = translatorFor('en');
    const ringed = COUNTRIES.flatMap(({ iso2, names, lookAlikes }) =>
      lookAlikes.flatMap((other) => {
        const side = flagDifference(iso2, other, t, 'en').slice(names.en.length);
        const colour = /^: (?:an?|the) (?:light |dark )?(\w+) stripe (?:at|on|in|is) /.exec(side)?.[1];
        if (!colour) return [];
        const share = flags.get(iso2).share(seenAs(iso2, colour), edgesOf(differingPart(iso2, other)));
        return [{ iso2, other, share }];
      }),
    );
    expect(ringed.length).toBeGreaterThan(50);
    expect(ringed.filter(({ share }) => share < 0.6)).toEqual([]);
  });
});
