import { writeFile } from 'node:fs/promises';

import { geoDistance } from 'd3-geo';

import {
  type Layer,
  LONGEST_STEP,
  NO_STEP,
  type Outline,
  type Place,
  type World,
} from '@/countries/locator/format';
import { RADIANS } from '@/countries/locator/sphere';

import { CODES } from '../cldr';
import { frameOf, middleOf } from './frames';
import { landOf, type Piece } from './land';

const OUTPUT = 'src/countries/locator/world.json';

/** The grid is in degrees; the finest bend and the smallest piece of land are in square kilometres. */
const MAP = { grid: 0.05, finest: 130, smallest: 700 };
const GLOBE = { grid: 0.5, finest: 30_000, smallest: 40_000 };
/** A country whose largest piece is under this keeps every island. */
const SMALL_COUNTRY = 20_000;

function outlineOf(owner: Piece['owner'], ring: Place[], grid: number): Outline {
  const cells = ring.map((place) => place.map((degrees) => Math.round(degrees / grid)) as Place);
  const columns = 360 / grid;
  let steps = '';
  cells.slice(1).forEach(([column, row], index) => {
    const [lastColumn, lastRow] = cells[index]!;
    // The short way round, where a coast crosses the date line.
    const east = ((column - lastColumn + 1.5 * columns) % columns) - columns / 2;
    const north = row - lastRow;
    const count = Math.ceil(Math.max(Math.abs(east), Math.abs(north)) / LONGEST_STEP);
    for (let step = 0; step < count; step++) {
      const share = (whole: number): number =>
        Math.round((whole * (step + 1)) / count) - Math.round((whole * step) / count);
      steps += String.fromCharCode(NO_STEP + share(east), NO_STEP + share(north));
    }
  });
  const middle = middleOf(ring).map(Math.round) as Place;
  const reach = Math.ceil(Math.max(...ring.map((place) => geoDistance(middle, place))) / RADIANS);
  return [owner, ...middle, reach, ...cells[0]!, steps];
}

function layerOf(pieces: Piece[], grid: number): Layer {
  return {
    grid,
    outlines: pieces.flatMap(({ owner, rings }) => rings.map((ring) => outlineOf(owner, ring, grid))),
  };
}

function worldOf(): World {
  const land = landOf(MAP.finest);
  const large = new Set(land.filter(({ area }) => area >= SMALL_COUNTRY).map(({ owner }) => owner));
  const shown = land.filter(({ owner, area }) => area >= MAP.smallest || !large.has(owner));
  return {
    frames: Object.fromEntries(CODES.map((iso2) => [iso2, frameOf(iso2, shown)])),
    map: layerOf(shown, MAP.grid),
    globe: layerOf(
      landOf(GLOBE.finest).filter(({ area }) => area >= GLOBE.smallest),
      GLOBE.grid,
    ),
  };
}

/** Writes the one world that every locator map is drawn from. */
export async function buildLocator(): Promise<void> {
  // An outline or a frame per line keeps diffs readable.
  await writeFile(
    OUTPUT,
    `${JSON.stringify(worldOf()).replace(/(?<=(?:"\]|\]\]),)(?=\["|"[A-Z]{2}":)/g, '\n')}\n`,
  );
}
