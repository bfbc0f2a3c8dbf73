import type { Design } from '../vocabulary';
import { divided, edged, picture, plain, shape, stars } from './notation';

export const OCEANIA: Record<string, Design> = {
  AU: plain('darkBlue', picture('crossesFlag', 'topLeft', [0, 0, 0.5, 0.5]), stars(6, 'white')),
  FJ: plain(
    'lightBlue',
    picture('crossesFlag', 'topLeft', [0, 0, 0.5, 0.5]),
    picture('armsLion', 'right', [0.64, 0.23, 0.22, 0.54]),
  ),
  FM: plain('lightBlue', stars(4, 'white', 'centre', [0.29, 0.1, 0.42, 0.8])),
  KI: divided(
    'parted',
    ['red', 'blue'],
    shape('yellow', 'bird', 'top', [0.33, 0.02, 0.34, 0.5]),
    shape('yellow', 'risingSun', 'below'),
    picture('waves', 'bottom', [0, 0.5, 1, 0.5]),
  ),
  MH: plain('blue', picture('twinRays'), shape('white', 'spikyStar', 'topLeft', [0.05, 0.05, 0.34, 0.64])),
  NR: plain(
    'darkBlue',
    shape('yellow', 'stripe', 'centre', [0, 0.45, 1, 0.44]),
    shape('white', 'spikyStar', 'below'),
  ),
  NZ: plain(
    'darkBlue',
    picture('crossesFlag', 'topLeft', [0, 0, 0.5, 0.5]),
    edged('white', stars(4, 'red', 'right', [0.59, 0.11, 0.3, 0.77])),
  ),
  PG: divided(
    'diagonal',
    ['black', 'red'],
    shape('yellow', 'bird', 'topRight', [0.5, 0.1, 0.35, 0.52]),
    stars(5, 'white', 'left', [0.09, 0.32, 0.33, 0.58]),
  ),
  PW: plain('lightBlue', shape('yellow', 'disc', 'leftOfCentre', [0.26, 0.19, 0.38, 0.62])),
  SB: divided('diagonal', ['blue', 'green'], shape('yellow', 'risingBand'), stars(5, 'white', 'beside')),
  TO: plain('red', shape('white', 'box', 'topLeft', [0, 0, 0.42, 0.5]), shape('red', 'shortCross', 'inside')),
  TV: plain(
    'lightBlue',
    picture('crossesFlag', 'topLeft', [0, 0, 0.5, 0.5]),
    stars(9, 'yellow', 'right', [0.49, 0.06, 0.48, 0.92]),
  ),
  VU: divided(
    'parted',
    ['red', 'green'],
    shape('black', 'triangle', 'left', [0, 0.1, 0.38, 0.8]),
    picture('tusk', 'inside'),
    edged('black', shape('yellow', 'fork')),
  ),
  WS: plain('red', shape('blue', 'box', 'topLeft', [0, 0, 0.5, 0.5]), stars(5, 'white', 'inside')),
};
