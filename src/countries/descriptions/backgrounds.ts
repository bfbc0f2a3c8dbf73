import type { TFunction } from 'i18next';

import type { FlagPart } from '../types';
import { colourPhrase, layoutPhrase, partPhrase } from './phrases';
import { colourOf, isStriped, type Design, type Place, type Shade, type Side } from './vocabulary';

/** What each stripe is called, by the number of stripes. */
const STRIPE_PLACES: Partial<Record<Design['layout'], Record<number, Place[]>>> = {
  flat: { 2: ['top', 'bottom'], 3: ['top', 'centre', 'bottom'] },
  upright: { 2: ['left', 'right'], 3: ['left', 'centre', 'right'] },
};

/** The background's colours as they are seen, with any thin lines between the stripes. */
function seenColours({ colours: [first, ...rest], parts }: Design): Design['colours'] {
  const line = parts.find((part) => part.kind === 'lines')?.colour;
  return [first, ...rest.flatMap((colour) => (line ? [line, colour] : [colour]))];
}

const stripeCount = (design: Design): number => design.stripes ?? seenColours(design).length;

const byColours = (design: Design): Side => ({
  say: (t) => colourPhrase({ ...design, colours: seenColours(design) }, t),
});

/** One has flat stripes and the other upright ones. */
export function runCrosswise({ layout: a }: Design, { layout: b }: Design): boolean {
  return isStriped(a) && isStriped(b) && a !== b;
}

export function haveSameBackground(a: Design, b: Design, named: (shade: Shade) => Shade = colourOf): boolean {
  const look = (design: Design) => [design.layout, design.stripes, ...seenColours(design).map(named)].join();
  return look(a) === look(b);
}

/** Where just one of two or three equal stripes differs. */
function oddStripe(design: Design, other: Design): Side | undefined {
  const { layout, colours, remarks } = design;
  const places = STRIPE_PLACES[layout]?.[colours.length];
  const uneven = remarks.some((remark) => /^(wide|thin)/.test(remark));
  if (!places || uneven || colours.length !== other.colours.length) return undefined;

  const theirs = other.colours.map(colourOf);
  const [index, ...more] = colours.flatMap((colour, at) => (colourOf(colour) === theirs[at] ? [] : [at]));
  if (index === undefined || more.length > 0) return undefined;

  const [start, size] = [index / colours.length, 1 / colours.length];
  const box: FlagPart = layout === 'flat' ? [0, start, 1, size] : [start, 0, size, 1];
  return { box, say: (t) => partPhrase({ kind: 'stripe', colour: colours[index], place: places[index] }, t) };
}

/** The layout, else the number of many stripes, else the one stripe that differs, else all the colours. */
export function byBackground(design: Design, other: Design): Side {
  if (design.layout !== other.layout) return { say: (t) => layoutPhrase(design, t) };
  const count = stripeCount(design);
  if (!design.stripes && !other.stripes) return oddStripe(design, other) ?? byColours(design);
  return count === stripeCount(other) ? byColours(design) : { say: (t) => t('flag.stripes.flat', { count }) };
}

/** The side of a flag with nothing on its stripes, beside one whose emblem is named. */
export function onlyStripes(design: Design, other: Design): Side {
  const { layout } = design;
  if (isStriped(layout) && runCrosswise(design, other)) return { say: (t) => t(`flag.only.${layout}`) };
  const keepingLightBlue = (shade: Shade): Shade => (shade === 'lightBlue' ? shade : colourOf(shade));
  if (haveSameBackground(design, other, keepingLightBlue)) return { say: (t) => t('flag.onlyStripes') };

  // Five colours are too many to take in, and the middle one is what stands out.
  const seen = seenColours(design);
  const colours = (t: TFunction) =>
    seen.length === 5
      ? partPhrase({ kind: 'stripe', colour: seen[2], place: 'centre' }, t)
      : colourPhrase(design, t);
  return { say: (t) => t('flag.only.coloured', { colours: colours(t) }) };
}
