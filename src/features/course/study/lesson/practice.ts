import { countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { maxBy } from '@/lib/math';

import type { CardState } from '../../card/card';
import { lacksOnlyStreak, nextCompletesStreak } from '../../card/mastery';
import { isInFocus } from '../../day/newFlags';
import { recall } from '../../learner/estimate';
import type { Context } from '../../time';
import type { InLesson } from './state';

/** A flag from so few screens ago is still in mind. */
const FRESH_SCREENS = 3;
/** With fewer of the focus's flags to choose from, practice comes from everywhere. */
const FLAGS_FOR_FOCUS = 2;
/** A turn taken outweighs any need. */
const TURN = 10;
/** In turns: a missed flag gets one more, and wins a tie. */
const HEAD_START = 1.5;

/** How often each flag has been shown. The last few count as more than any other. */
function turnsTaken(shown: Iso2[]): Map<Iso2, number> {
  const turns = new Map<Iso2, number>();
  for (const iso2 of shown) turns.set(iso2, (turns.get(iso2) ?? 0) + 1);
  shown.slice(-FRESH_SCREENS).forEach((iso2, index) => turns.set(iso2, shown.length + index));
  return turns;
}

/** In whole steps by kind, and within a kind the least certain first. Flags already seen today wait for all others. */
function need(state: InLesson, card: CardState, context: Context): number {
  const doubt = 1 - recall(state, countryOf(card.iso2), context.at);
  const isRested = card.lastNamedDay < context.day;
  // After a slip, two right answers today let tomorrow's first light the tile again.
  const isClimbingBack = card.lapses > 0 && !nextCompletesStreak(card);
  if (lacksOnlyStreak(card) && (isRested || isClimbingBack)) return 3 + doubt;
  if (!isRested) return doubt * context.random();
  return (card.stage === 'mastered' ? 1 : 2) + doubt;
}

/** The flag for a place that nothing else needs. Flags take turns, and one that was just missed gets an extra turn. */
export function practiceCard(
  state: InLesson,
  cards: CardState[],
  due: CardState[],
  context: Context,
): CardState | undefined {
  const { shown, summary } = state.session;
  // A due flag that is still here is over the day's cap.
  const overCap = new Set(due);
  const allowed = cards.filter((card) => !overCap.has(card));
  const focused = allowed.filter(({ iso2 }) => isInFocus(state, countryOf(iso2)));
  const pool = [focused, allowed].find(({ length }) => length >= FLAGS_FOR_FOCUS) ?? cards;
  const turns = turnsTaken(shown);
  return maxBy(pool, (card) => {
    const waits = (turns.get(card.iso2) ?? 0) - (summary.missed.includes(card.iso2) ? HEAD_START : 0);
    return need(state, card, context) - TURN * waits;
  });
}
