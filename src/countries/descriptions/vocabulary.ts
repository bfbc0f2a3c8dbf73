import type { TFunction } from 'i18next';

import type { Colour, FlagPart } from '../types';

export type Shade = Colour | 'darkRed' | 'lightBlue' | 'darkBlue' | 'turquoise';

/** The plain colour that a shade belongs to. Shades of one colour are too alike to tell flags apart by. */
export function colourOf(shade: Shade): Colour {
  if (shade === 'darkRed') return 'red';
  return shade === 'lightBlue' || shade === 'darkBlue' || shade === 'turquoise' ? 'blue' : shade;
}

/** How the background is divided, and so in which order its colours are listed. */
export type Layout =
  | 'plain'
  | 'flat' // from the top
  | 'upright' // from the left
  | 'slanting' // from the left
  | 'parted' // top, then bottom, of a flag that does not look striped
  | 'diagonal' // left, then right
  | 'triangles' // top and bottom, then the sides
  | 'quarters' // clockwise from the top left
  | 'fan' // clockwise
  | 'pennants';

export const isStriped = (layout: Layout): layout is 'flat' | 'upright' =>
  layout === 'flat' || layout === 'upright';

/** Shapes that come in any colour. */
// prettier-ignore
export type Shape =
  | 'triangle' | 'longTriangle' | 'box' | 'band' | 'patternBand' | 'stripe' | 'risingBand' | 'fallingBand'
  | 'border' | 'lines' | 'cross' | 'offsetCross' | 'shortCross' | 'saltire' | 'fork' | 'disc' | 'diamond'
  | 'rectangle' | 'star' | 'stars' | 'outlineStar' | 'spikyStar' | 'crescent' | 'crescentStar' | 'sun'
  | 'risingSun' | 'eagle' | 'doubleEagle' | 'bird' | 'writing' | 'crown';

/** Pictures with a whole phrase of their own, colours included. */
// prettier-ignore
export type Picture =
  | 'armsBird' | 'armsBook' | 'armsChequers' | 'armsCondor' | 'armsCows' | 'armsDoubleCross'
  | 'armsDoubleEagle' | 'armsEagle' | 'armsLion' | 'armsMountain' | 'armsPalm' | 'armsPillars'
  | 'armsRainbow' | 'armsShips' | 'armsSphere' | 'armsStar' | 'armsTowers' | 'armsTree' | 'armsWoodcutters'
  | 'armsWreath' | 'barGroups' | 'bigCrosses' | 'cedar' | 'cogwheel' | 'crane' | 'crossesFlag' | 'dagger'
  | 'diamonds' | 'dragon' | 'eagleSnake' | 'fiveTeeth' | 'flameSymbol' | 'globe' | 'hands' | 'hat'
  | 'island' | 'keys' | 'latticeSun' | 'lion' | 'mapleLeaf' | 'medal' | 'mosque' | 'nineTeeth' | 'nutmeg'
  | 'parrot' | 'peaks' | 'redPattern' | 'rifle' | 'sixPointStar' | 'smallCrosses' | 'spears' | 'starArc'
  | 'starRing' | 'starRow' | 'stoneBird' | 'sunRays' | 'swirl' | 'sword' | 'temple' | 'threeBars'
  | 'trapezoid' | 'trident' | 'tripleCross' | 'tulip' | 'tusk' | 'twinBands' | 'twinRays' | 'twoBars'
  | 'twoStars' | 'waves' | 'wedge' | 'wheel' | 'wreath';

/** The last three are relative to the part listed before. */
// prettier-ignore
export type Place =
  | 'centre' | 'leftOfCentre' | 'left' | 'right' | 'top' | 'bottom'
  | 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight'
  | 'inside' | 'beside' | 'below';

export type Edge = 'white' | 'yellow' | 'black';

/** What else there is to say of stripe widths, shade or proportions. */
// prettier-ignore
export type Remark =
  | 'wideMiddle' | 'thinMiddle' | 'wideTop' | 'wideRight'
  | 'brightRed' | 'square' | 'nearlySquare' | 'veryLong';

/** Something drawn on the background. */
export interface Part {
  kind: Shape | Picture;
  colour?: Shade;
  count?: number;
  edge?: Edge;
  place?: Place;
  /** Where it is, with whatever is inside, beside or below it. None if it spans the flag. */
  box?: FlagPart;
}

export interface Design {
  layout: Layout;
  colours: readonly [Shade, ...Shade[]];
  /** The number of stripes, where `colours` repeat in turn. */
  stripes?: number;
  /** The most noticeable first. */
  parts: readonly Part[];
  remarks: readonly Remark[];
}

/** One flag's side of a line on what differs. */
export interface Side {
  say: (t: TFunction) => string;
  /** None when it is about the whole flag. */
  box?: FlagPart;
}
