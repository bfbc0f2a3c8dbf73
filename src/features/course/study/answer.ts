import { prizesForAnswer } from '@/features/awards/awards';
import { tallyAnswer } from '@/features/profile/profile';
import { excluding, including } from '@/lib/lists';

import { afterAnswer, afterFirstSight } from '../card/afterAnswer';
import type { CardState } from '../card/card';
import { changeConfusion, pairKeyOf } from '../card/confusion';
import { atLevel } from '../card/levels';
import { type Course, withCards, withProfile } from '../course';
import { runsAfterAnswer } from '../day/streak';
import { withToday } from '../day/today';
import { isHardest } from '../questions/questions';
import type { Context } from '../time';
import { datedAwards, grant } from './awarding';
import { startCard, supportedStability } from './starting';
import { type Answer, type Studying, withSummary } from './study';

function withAnsweredCard<T extends Course>(
  state: T,
  { step, correct, isReview }: Answer,
  context: Context,
): T {
  const { iso2 } = step;
  const isFirstSight = !(iso2 in state.cards);
  const started = isFirstSight ? startCard(state, iso2, correct, context) : state;
  const met = started.cards[iso2]!;
  // A name that was typed unaided needs no easier question first.
  const card = isFirstSight && correct && step.kind === 'typing' ? atLevel(met, 'typing') : met;
  const terms = {
    time: context,
    targetRetention: state.params.targetRetention,
    typingEnabled: state.preferences.typingEnabled,
    isReview,
    isHardest: isHardest(step),
    supported: supportedStability(state, iso2),
  };
  const answered = withCards(started, (isFirstSight ? afterFirstSight : afterAnswer)(card, correct, terms));
  if (!isReview || card.stage === 'new') return answered;
  return withToday(answered, context, ({ reviews }) => ({ reviews: reviews + 1 }));
}

function withMixUp<T extends Course>(state: T, { step, correct, chosen }: Answer): T {
  if (correct || chosen === null) return state;
  return { ...state, confusions: changeConfusion(state.confusions, pairKeyOf(step.iso2, chosen), 1) };
}

function withCounts<T extends Studying>(
  state: T,
  was: CardState | undefined,
  { step: { iso2 }, correct }: Answer,
): T {
  const { summary } = state.session;
  const fresh = !was || was.stage === 'new' ? including(summary.fresh, iso2) : summary.fresh;
  const isMastered = state.cards[iso2]?.stage === 'mastered';
  const mastered = was?.stage === 'mastered' ? summary.mastered : including(summary.mastered, iso2);
  return withSummary(state, {
    fresh,
    learned: (correct && fresh.includes(iso2) ? including : excluding)(summary.learned, iso2),
    mastered: isMastered ? mastered : excluding(mastered, iso2),
  });
}

/** What an answer changes whether or not its flag is in the course. */
export function withActivity<T extends Course>(state: T, { row, correct }: Answer, { device }: Context): T {
  return {
    ...state,
    awards: datedAwards(state, device),
    runs: runsAfterAnswer(state.runs, device),
    tallies: tallyAnswer(state.tallies, { ...row, correct }),
  };
}

/** Everything that an answer changes in the course. An unmet flag starts with it. */
export function recordAnswer<T extends Studying>(state: T, answer: Answer, context: Context): T {
  const { iso2 } = answer.step;
  const was = state.cards[iso2];
  const answered = withMixUp(withAnsweredCard(state, answer, context), answer);
  const next = withCounts(withProfile(withActivity(answered, answer, context)), was, answer);
  return grant(
    next,
    prizesForAnswer({ cards: next.cards, iso2, was, streak: next.runs.run?.streak ?? 0 }),
    context,
  );
}
