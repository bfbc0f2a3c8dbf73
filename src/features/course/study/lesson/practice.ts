import { countryOf } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { DAY_MS } from '@/lib/calendar';
import { maxBy } from '@/lib/math';

import type { CardState } from '../../card/card';
import { isDue } from '../../card/formulas';
import { isNearMastery, lacksOnlyStreak } from '../../card/mastery';
import { chanceKnown, type Knowledge } from '../../learner/knowledge';
import { fallsShort } from '../../learner/memory';
import type { Context, CourseTime } from '../../time';
import type { Study } from '../study';
import type { InLesson } from './state';

const RECENT_MISS_MS = 3 * DAY_MS;
/** A flag from so few screens ago is still in mind. */
const FRESH_SCREENS = 3;
/** Second looks end at these streaks: one look after a pass; after a lapse, its retry and five looks. */
const STREAK_AFTER_PASS = 2;
const STREAK_AFTER_LAPSE = 6;
/** A pass on a flag this likely to be known needs no second look. */
const BEYOND_DOUBT = 0.9;
/** A look on the eve of a review would only give its answer away. */
const WELL_BEFORE_MS = 1.5 * DAY_MS;

function need(card: CardState, at: number): number {
  if (lacksOnlyStreak(card)) return 4;
  if (card.stage === 'mastered') return 0;
  if (at - (card.missedAt.at(-1) ?? -Infinity) < RECENT_MISS_MS) return 3;
  return 1 + card.levelStreak / 2;
}

/** How often each flag has been shown. The last few count as more than any other, the very last as most. */
function turnsTaken(shown: Iso2[]): Map<Iso2, number> {
  const turns = new Map<Iso2, number>();
  for (const iso2 of shown) turns.set(iso2, (turns.get(iso2) ?? 0) + 1);
  shown.slice(-FRESH_SCREENS).forEach((iso2, index) => turns.set(iso2, shown.length + index));
  return turns;
}

/**
 * The flag for a place that nothing else needs. Flags take turns, and within a turn the neediest goes first.
 * Among equals it is a draw that favours short gaps, so that neither the flags nor their order repeat each day.
 */
export function practiceCard(cards: CardState[], { shown }: Study, context: Context): CardState | undefined {
  // A due flag that is still here is over the day's cap.
  const allowed = cards.filter(
    (card) => lacksOnlyStreak(card) || !(isNearMastery(card) || isDue(card, context)),
  );
  const turns = turnsTaken(shown);
  return maxBy(allowed.length > 0 ? allowed : cards, (card) => {
    const draw = context.random() ** card.stability / 2;
    return need(card, context.at) + draw - 10 * (turns.get(card.iso2) ?? 0);
  });
}

/** A long gap that rests on a pass that may have been luck, or that a lapse has put in doubt. It is checked on later days. */
function needsSecondLook(card: CardState, knowledge: Knowledge, { at, day }: CourseTime): boolean {
  const isInDoubt =
    card.lapses > 0
      ? card.lastCorrectStreak < STREAK_AFTER_LAPSE
      : card.lastCorrectStreak < STREAK_AFTER_PASS &&
        chanceKnown(knowledge, countryOf(card.iso2)) < BEYOND_DOUBT;
  return (
    isInDoubt &&
    !isNearMastery(card) &&
    day > (card.lastLapseDay ?? card.firstSeenDay) &&
    card.dueAt - at > WELL_BEFORE_MS
  );
}

/** Practice that goes before more new flags: the streak for a first lit tile, and second looks for one who falls short. */
export function pressingPractice(state: InLesson, cards: CardState[], time: CourseTime): CardState[] {
  const hasLitTile = cards.some(({ stage }) => stage === 'mastered');
  const takesSecondLooks = fallsShort(state.progress.memory);
  return cards.filter((card) =>
    lacksOnlyStreak(card)
      ? !hasLitTile
      : takesSecondLooks &&
        needsSecondLook(card, state.progress.knowledge, time) &&
        !state.session.shown.includes(card.iso2),
  );
}
