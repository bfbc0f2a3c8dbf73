import type { TFunction } from 'i18next';

import { backgroundPhrase, colourPhrase, glancePhrase, partPhrase } from './phrases';
import { colourOf, type Design, type Part, type Place, RELATIVE_PLACES } from './vocabulary';

/** Shapes large enough to change a flag's whole look. */
const BOLD_KINDS: readonly Part['kind'][] = ['triangle', 'longTriangle', 'trapezoid', 'box', 'band', 'fork'];

const STRIPE_PLACES: Partial<Record<Design['layout'], Record<number, Place[]>>> = {
  flat: { 2: ['top', 'bottom'], 3: ['top', 'centre', 'bottom'] },
  upright: { 2: ['left', 'right'], 3: ['left', 'centre', 'right'] },
};

const plainColours = (design: Design): string[] => design.colours.map(colourOf);

function looksLike(a: Part, b: Part): boolean {
  const sameColour = a.colour && b.colour ? colourOf(a.colour) === colourOf(b.colour) : true;
  return a.kind === b.kind && a.count === b.count && sameColour;
}

/** The most noticeable part that the other flag lacks. */
function ownPart(design: Design, other: Design): Part | undefined {
  return design.parts.find((part) => !other.parts.some((theirs) => looksLike(part, theirs)));
}

function byPart(design: Design, other: Design, t: TFunction): string {
  const part = ownPart(design, other);
  if (!part) return t('flag.onlyStripes');
  const standsAlone = !RELATIVE_PLACES.some((place) => place === part.place);
  return partPhrase(standsAlone ? part : { ...part, place: undefined }, t);
}

/** Names the one stripe that differs, or else all the colours in order. */
function byColour(design: Design, other: Design, t: TFunction): string {
  if (design.layout === 'plain') return glancePhrase(design, t);
  if (design.stripes) return backgroundPhrase(design, t);
  const theirs = plainColours(other);
  const places = theirs.length === design.colours.length && STRIPE_PLACES[design.layout]?.[theirs.length];
  const differing = design.colours.flatMap((colour, index): Part[] =>
    places && colourOf(colour) !== theirs[index] ? [{ kind: 'stripe', colour, place: places[index] }] : [],
  );
  const [stripe] = differing;
  return stripe && differing.length === 1 && !other.stripes ? partPhrase(stripe, t) : colourPhrase(design, t);
}

/** Whether what is drawn on two backgrounds of one layout stands out more than their colours do. */
function partsStandOut(a: Design, b: Design): boolean {
  const [ownA, ownB] = [ownPart(a, b), ownPart(b, a)];
  const isBare = ({ layout, parts }: Design) => parts.length === 0 && layout in STRIPE_PLACES;
  // Each side needs something to say: a part of its own, or that it has none at all.
  if (!(ownA || ownB) || !(ownA || isBare(a)) || !(ownB || isBare(b))) return false;

  const [paletteA, paletteB] = [new Set(plainColours(a)), new Set(plainColours(b))];
  const shared = [...paletteA].filter((colour) => paletteB.has(colour)).length;
  if (plainColours(a).join() === plainColours(b).join()) return true;
  if (shared < 2) return false;
  if (isBare(a) || isBare(b)) return true;
  if (ownA?.kind === ownB?.kind) return false;
  const samePalette = shared === paletteA.size && shared === paletteB.size;
  return samePalette || [ownA, ownB].some((part) => part && BOLD_KINDS.includes(part.kind));
}

/** One flag's side of the most noticeable difference. Swapping the two gives the other side of the same one. */
export function contrast(design: Design, other: Design, t: TFunction): string {
  if (design.layout !== other.layout) return glancePhrase(design, t);
  return partsStandOut(design, other) ? byPart(design, other, t) : byColour(design, other, t);
}
