import { size, space } from './tokens';

const FLAG_ROW = size.row + space.md;

/** For each screen that draws first only what is in sight: the least height of its other parts, and of a row. */
export const rooms = {
  atlas: { taken: 300, each: size.row + 3 * space.sm },
  guesses: { taken: 400, each: size.button + space.sm },
  forecast: { taken: 850, each: 170 },
  medals: { taken: 400, each: 170 },
  checkResult: { taken: 450, each: FLAG_ROW },
  summary: { taken: 560, each: FLAG_ROW },
};
