import { COLOURS, type Colour, type Iso2 } from '@/countries/types';
import { paintGrid, type Paint } from './paints';
import { NAMED_COLOURS } from './tables/namedColours';

const SIDE = 240;
/** Senegal's star covers more than this; the leaves and ribbons of most coats of arms cover less. */
const SMALLEST_SHARE = 0.008;

function colourOf(paint: Paint): Colour {
  if (paint === 'maroon') return 'red';
  return paint === 'sky' ? 'blue' : paint;
}

/** The colours that a child would name, in the order of `COLOURS`. */
export async function coloursOf(iso2: Iso2, picture: Buffer): Promise<Colour[]> {
  const grid = await paintGrid(picture, SIDE);
  // A cell counts only inside a patch of its colour, which leaves out specks and blended edges.
  const solid = grid.flatMap((paint, cell) =>
    paint && [1, SIDE, SIDE + 1].every((step) => grid[cell + step] === paint) ? [colourOf(paint)] : [],
  );
  const isLarge = (colour: Colour): boolean =>
    solid.filter((found) => found === colour).length >= SMALLEST_SHARE * grid.length;
  return COLOURS.filter((colour) => NAMED_COLOURS[iso2]?.includes(colour) ?? isLarge(colour));
}
