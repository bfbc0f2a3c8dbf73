import { utcDay } from '@/lib/calendar';

import { isFinished, type DailyAttempt } from './attempt';

const TILES = [0, 1, 2, 3, 4, 5];

/** Shares no factor with 720, so the dates run through all 720 orders of six tiles. */
const STRIDE = 443;

function revealOrder(date: string): number[] {
  const hidden = [...TILES];
  let code = Math.abs(utcDay(Date.parse(date))) * STRIDE;
  return TILES.flatMap(() => {
    const place = code % hidden.length;
    code = Math.floor(code / hidden.length);
    return hidden.splice(place, 1);
  });
}

/** For each of the six tiles, in reading order, whether the flag shows through. */
export function revealedTiles(attempt: DailyAttempt): boolean[] {
  const open = isFinished(attempt) ? TILES : revealOrder(attempt.date).slice(0, attempt.guesses.length);
  return TILES.map((tile) => open.includes(tile));
}
