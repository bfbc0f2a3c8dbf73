import type { Design } from '../vocabulary';
import { divided, edged, flat, picture, plain, shape, stars } from './notation';

export const OCEANIA: Record<string, Design> = {
  AU: plain(
    'darkBlue',
    picture('crossesFlag', 'topLeft'),
    shape('white', 'star', 'below'),
    stars(5, 'white', 'right'),
  ),
  FJ: plain('lightBlue', picture('crossesFlag', 'topLeft'), picture('armsLion', 'right')),
  FM: plain('lightBlue', stars(4, 'white', 'centre')),
  KI: flat(
    ['red', 'blue'],
    picture('waves', 'bottom'),
    shape('yellow', 'risingSun', 'centre'),
    shape('yellow', 'bird', 'top'),
  ),
  MH: plain('blue', picture('twinRays'), shape('white', 'spikyStar', 'topLeft')),
  NR: flat(['darkBlue', 'yellow', 'darkBlue'], shape('white', 'spikyStar', 'bottomLeft'), 'thinMiddle'),
  NZ: plain('darkBlue', picture('crossesFlag', 'topLeft'), edged('white', stars(4, 'red', 'right'))),
  PG: divided('diagonal', ['black', 'red'], shape('yellow', 'bird', 'topRight'), stars(5, 'white', 'left')),
  PW: plain('lightBlue', shape('yellow', 'disc', 'leftOfCentre')),
  SB: divided('diagonal', ['blue', 'green'], shape('yellow', 'risingBand'), stars(5, 'white', 'topLeft')),
  TO: plain('red', shape('white', 'box', 'topLeft'), shape('red', 'shortCross', 'inside')),
  TV: plain('lightBlue', picture('crossesFlag', 'topLeft'), stars(9, 'yellow', 'right')),
  VU: flat(
    ['red', 'green'],
    edged('black', shape('yellow', 'fork')),
    shape('black', 'triangle', 'left'),
    picture('tusk', 'inside'),
  ),
  WS: plain('red', shape('blue', 'box', 'topLeft'), stars(5, 'white', 'inside')),
};
