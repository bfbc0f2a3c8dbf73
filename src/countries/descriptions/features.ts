import { colourOf, type Design, type Part, type Shade } from './vocabulary';

/** What a teacher points at in one go: a part, with the one that it holds or that goes with it. */
export interface Feature {
  part: Part;
  inner?: Part;
  companion?: Part;
}

const isRelative = (part?: Part): boolean => ['inside', 'beside', 'below'].includes(part?.place ?? '');

/** The most striking first. Thin lines between stripes count as stripes. */
export function featuresOf({ parts }: Design): Feature[] {
  return parts.flatMap((part, index): Feature[] => {
    if (part.kind === 'lines' || isRelative(part)) return [];
    const next = parts[index + 1];
    if (!isRelative(next)) return [{ part }];
    return [next?.place === 'inside' ? { part, inner: next } : { part, companion: next }];
  });
}

export function isSamePart(a?: Part, b?: Part): boolean {
  const colour = (part?: Part) => part?.colour && colourOf(part.colour);
  return a?.kind === b?.kind && a?.count === b?.count && colour(a) === colour(b);
}

/** Whether everything that is said of the feature could be said of this flag too. */
export function appearsOn({ parts }: Design, { part, inner, companion }: Feature): boolean {
  if (part.kind === 'crossesFlag' && parts[0]?.kind === 'bigCrosses') return true;
  const second = inner ?? companion;
  return parts.some(
    (own, index) => isSamePart(own, part) && (!second || isSamePart(parts[index + 1], second)),
  );
}

/** The one colour that a part lies on, where the design tells. */
export function groundOf(
  { layout, colours, stripes, remarks }: Design,
  { place, box }: Part,
): Shade | undefined {
  if (layout === 'plain') return colours[0];
  if (place === 'right' && remarks.includes('wideRight')) return colours.at(-1);
  const depth = box?.[layout === 'flat' ? 3 : 2] ?? 1;
  const inMiddleStripe = place === 'centre' && !stripes && colours.length === 3 && depth <= 1 / 3;
  return inMiddleStripe ? colours[1] : undefined;
}
