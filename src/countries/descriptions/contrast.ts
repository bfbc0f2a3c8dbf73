import type { TFunction } from 'i18next';

import type { Colour } from '../types';
import { colourPhrase, partPhrase } from './phrases';
import { colourOf, type Design, type Part, type Place } from './vocabulary';

/** Shapes large enough to change a flag's whole look. */
const BOLD_KINDS: readonly Part['kind'][] = ['triangle', 'longTriangle', 'trapezoid', 'box', 'band', 'fork'];

/** In a line about one part, these add nothing or refer to a part that goes unmentioned. */
const UNSAID_PLACES: readonly Part['place'][] = ['centre', 'leftOfCentre', 'inside', 'beside', 'below'];

/** What each stripe is called, by the number of stripes. */
const STRIPE_PLACES: Partial<Record<Design['layout'], Record<number, Place[]>>> = {
  flat: { 2: ['top', 'bottom'], 3: ['top', 'centre', 'bottom'] },
  upright: { 2: ['left', 'right'], 3: ['left', 'centre', 'right'] },
};

/** The background as it looks, with any thin lines between the stripes. */
function seenColours({ colours, parts }: Design): Colour[] {
  const line = parts.find((part) => part.kind === 'lines')?.colour;
  return colours.flatMap((colour, index) => (line && index > 0 ? [line, colour] : [colour])).map(colourOf);
}

const emblems = (design: Design): Part[] => design.parts.filter((part) => part.kind !== 'lines');

const isOnlyStripes = (design: Design): boolean => design.layout in STRIPE_PLACES && !emblems(design).length;

function appearsOn(design: Design, part: Part): boolean {
  const colour = part.colour && colourOf(part.colour);
  return design.parts.some(
    (own) =>
      own.kind === part.kind && own.count === part.count && (own.colour && colourOf(own.colour)) === colour,
  );
}

/** The most noticeable part that the other flag lacks. */
export function ownPart(design: Design, other: Design): Part | undefined {
  return emblems(design).find((part) => !appearsOn(other, part));
}

/** "upright stripes", or for a plain background "a red circle on white". */
function byLayout(design: Design, other: Design, t: TFunction): string {
  const { layout, colours, parts } = design;
  const [lead] = parts;
  if (layout !== 'plain' || !lead || appearsOn(other, lead)) {
    return t(`flag.layout.${layout}`, { colour: colours[0] });
  }
  const part = partPhrase({ ...lead, edge: undefined, place: undefined }, t);
  return t('flag.onBackground', { part, colour: colours[0] });
}

function byPart(design: Design, other: Design, t: TFunction): string {
  const part = ownPart(design, other);
  if (!part) return t('flag.onlyStripes');
  const place = UNSAID_PLACES.includes(part.place) ? undefined : part.place;
  return partPhrase({ ...part, edge: undefined, place }, t);
}

/** Names the one stripe that differs, or else all the colours in order. */
function byColour(design: Design, other: Design, t: TFunction): string {
  const { layout, colours } = design;
  const comparable = !design.stripes && !other.stripes && colours.length === other.colours.length;
  const places = comparable && STRIPE_PLACES[layout]?.[colours.length];
  const theirs = other.colours.map(colourOf);
  const [stripe, ...more] = colours.flatMap((colour, index): Part[] =>
    places && colourOf(colour) !== theirs[index] ? [{ kind: 'stripe', colour, place: places[index] }] : [],
  );
  return stripe && more.length === 0 ? partPhrase(stripe, t) : colourPhrase(design, t);
}

/** Whether what is drawn on two backgrounds of one layout stands out more than their colours do. */
function partsStandOut(a: Design, b: Design): boolean {
  const [ownA, ownB] = [ownPart(a, b), ownPart(b, a)];
  // Each side needs something to say: a part of its own, or that it has none at all.
  if (!(ownA || ownB) || !(ownA || isOnlyStripes(a)) || !(ownB || isOnlyStripes(b))) return false;

  const [coloursA, coloursB] = [seenColours(a), seenColours(b)];
  const listed = ({ colours }: Design) => colours.map(colourOf).join();
  if (listed(a) === listed(b) || coloursA.join() === coloursB.join()) return true;

  const shared = new Set(coloursA.filter((colour) => coloursB.includes(colour))).size;
  if (shared < 2 || ownA?.kind === ownB?.kind) return false;
  const samePalette = shared === new Set([...coloursA, ...coloursB]).size;
  return samePalette || [ownA, ownB].some((part) => !part || BOLD_KINDS.includes(part.kind));
}

/** Fiji beside Australia: one leading part, on a light and on a dark background. */
function shadeStandsOut(a: Design, b: Design): boolean {
  return a.colours[0] !== b.colours[0] && a.parts[0]?.kind === b.parts[0]?.kind;
}

/** One flag's side of the most noticeable difference. Swapping the two gives the other side of the same one. */
export function contrast(design: Design, other: Design, t: TFunction): string {
  if (design.layout !== other.layout) return byLayout(design, other, t);
  if (design.layout === 'plain') {
    const partsDecide = partsStandOut(design, other) && !shadeStandsOut(design, other);
    return partsDecide ? byPart(design, other, t) : byLayout(design, other, t);
  }
  return partsStandOut(design, other) ? byPart(design, other, t) : byColour(design, other, t);
}
