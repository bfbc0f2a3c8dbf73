import type { TFunction } from 'i18next';

import { byBackground, haveSameBackground, onlyStripes, runCrosswise } from './backgrounds';
import { appearsOn, featuresOf, groundOf, isSamePart, type Feature } from './features';
import { layoutPhrase, partPhrase } from './phrases';
import { colourOf, isStriped, type Design, type Part, type Place, type Side } from './vocabulary';

/** A part that covers less of the flag than this is a speck beside a difference in the stripes. */
const SMALL = 0.085;

const isCentral = (place?: Place): boolean => place === 'centre' || place === 'leftOfCentre';

const isSmall = ({ box }: Part): boolean => box !== undefined && box[2] * box[3] < SMALL;

/** The most striking feature that the other flag lacks. */
export function ownFeature(design: Design, other: Design): Feature | undefined {
  return featuresOf(design).find((feature) => !appearsOn(other, feature));
}

/** "a red triangle with a white star", "a white crescent moon and 5 white stars". */
function featurePhrase({ part, inner, companion }: Feature, place: Place | undefined, t: TFunction): string {
  const name = (named: Part, at?: Place) => partPhrase({ ...named, edge: undefined, place: at }, t);
  if (inner) return t('flag.holding', { part: name(part, place), inner: name(inner) });
  return companion ? t('flag.list', { first: name(part), last: name(companion) }) : name(part, place);
}

/** An emblem is looked for in the middle of the free space, and a triangle that holds one on the left. */
function placeWorthSaying({ part: { kind, place }, inner }: Feature): Place | undefined {
  if (inner) return kind === 'box' ? place : undefined;
  return kind !== 'band' && (isCentral(place) || place === 'right') ? undefined : place;
}

function onGround(feature: Feature, design: Design): Side {
  const colour = groundOf(design, feature.part);
  return {
    box: feature.part.box,
    say: (t) => t('flag.onBackground', { part: featurePhrase(feature, undefined, t), colour }),
  };
}

function withLayout(feature: Feature, design: Design): Side {
  const name = (t: TFunction) => featurePhrase(feature, placeWorthSaying(feature), t);
  return {
    box: feature.part.box,
    say: (t) => t('flag.list', { first: layoutPhrase(design, t), last: name(t) }),
  };
}

function at(place: Place | undefined, feature: Feature): Side {
  return { box: feature.part.box, say: (t) => featurePhrase(feature, place, t) };
}

/** Names the feature, and the background too where that differs as plainly. */
function byFeature(feature: Feature, design: Design, other: Design): Side {
  const { part, inner, companion } = feature;
  const { layout, colours, parts } = design;
  const isShape = !inner && part.colour !== undefined && (!companion || companion.colour !== undefined);
  if (layout === 'plain' && !inner && (other.layout !== 'plain' || colours[0] !== other.colours[0])) {
    if (isShape || isSamePart(parts[0], other.parts[0])) return onGround(feature, design);
  }

  const layoutStandsOut = runCrosswise(design, other)
    ? isShape || isSmall(part)
    : !inner && layout !== other.layout && (layout === 'quarters' || layout === 'triangles');
  return layoutStandsOut ? withLayout(feature, design) : at(placeWorthSaying(feature), feature);
}

/** The other flag has this one's leading part too, but as a lesser one: say what sets it apart here. */
function byLesserTwin(feature: Feature, design: Design, other: Design): Side | undefined {
  if (design.layout === 'plain') return onGround(feature, design);
  if (design.layout !== other.layout) return withLayout(feature, design);
  const { place } = feature.part;
  const twin = other.parts.find((part) => isSamePart(part, feature.part));
  return twin?.place === place ? undefined : at(place, feature);
}

/** With no feature of its own, a flag's leading part may be empty, on another colour, or elsewhere. */
function bySharedPart(design: Design, other: Design): Side | undefined {
  const [[feature], [theirs]] = [featuresOf(design), featuresOf(other)];
  if (!feature || !theirs || feature.inner) return undefined;
  if (!isSamePart(feature.part, theirs.part)) return byLesserTwin(feature, design, other);

  const { box, place } = feature.part;
  if (theirs.inner) {
    return { box, say: (t) => t('flag.holdingNothing', { part: featurePhrase(feature, undefined, t) }) };
  }
  const [ground, theirGround] = [groundOf(design, feature.part), groundOf(other, theirs.part)];
  if (ground && theirGround && colourOf(ground) !== colourOf(theirGround)) return onGround(feature, design);

  const samePlace = place === theirs.part.place || (isCentral(place) && isCentral(theirs.part.place));
  return samePlace ? undefined : at(place, feature);
}

const isBare = (design: Design): boolean => isStriped(design.layout) && featuresOf(design).length === 0;

/** Stripes with at most a small coat of arms, which is hard to tell from any other. */
function isNearlyBare(design: Design): boolean {
  const isSmallArms = ({ part }: Feature) => part.kind.startsWith('arms') && isSmall(part);
  return isStriped(design.layout) && featuresOf(design).every(isSmallArms);
}

/** What stands out on one flag beside another. Swapping the two gives the other side of the line. */
export function contrast(design: Design, other: Design): Side {
  const stripesDecide = isNearlyBare(design) && isNearlyBare(other) && !haveSameBackground(design, other);
  // Nothing drawn on a flag is as striking as not being a rectangle.
  if (stripesDecide || design.layout === 'pennants') return byBackground(design, other);
  if (isBare(design) && featuresOf(other).length > 0) return onlyStripes(design, other);

  const feature = ownFeature(design, other);
  return feature
    ? byFeature(feature, design, other)
    : (bySharedPart(design, other) ?? byBackground(design, other));
}
