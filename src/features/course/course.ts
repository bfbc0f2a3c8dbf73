import * as v from 'valibot';

import { Iso2Schema } from '@/countries/schemas';
import type { Award } from '@/features/awards/award';
import { profileOf, SCORES } from '@/features/profile/profile';
import { type ProfileScores, TalliesSchema } from '@/features/profile/scores';
import type { Moment } from '@/lib/calendar';

import type { CardState } from './card/card';
import type { Deck } from './card/confusion';
import { RunsSchema } from './day/streak';
import { TodaySchema, withParams } from './day/today';
import { chanceKnown, firstKnowledge } from './learner/knowledge';
import { LearnerSchema } from './learner/learner';
import { firstMemory } from './learner/memory';
import { AdjustingSchema } from './params/autoAdjust';
import { type CourseParams, DEFAULT_PARAMS, fitParam, type ParamName } from './params/params';
import { PreferencesSchema } from './params/preferences';

export const ProgressSchema = v.object({
  ...PreferencesSchema.entries,
  ...RunsSchema.entries,
  today: v.nullable(TodaySchema),
  ...LearnerSchema.entries,
  ...AdjustingSchema.entries,
  storiesRead: v.array(Iso2Schema),
  tallies: TalliesSchema,
});
export type Progress = v.InferOutput<typeof ProgressSchema>;

/** All that is stored of the course, but for the log. */
export interface Course extends Deck {
  awards: Award[];
  params: CourseParams;
  /** Null before any answer. */
  profile: ProfileScores | null;
  progress: Progress;
}

export function emptyCourse(): Course & { session: null } {
  return {
    cards: {},
    confusions: {},
    awards: [],
    params: DEFAULT_PARAMS,
    profile: null,
    progress: {
      onboarded: false,
      mindScanDone: false,
      typingEnabled: false,
      startContinent: null,
      run: null,
      runBefore: null,
      today: null,
      knowledge: firstKnowledge(),
      memory: firstMemory(),
      shownInScan: [],
      recentResults: [],
      earlierLength: null,
      storiesRead: [],
      tallies: {
        answers: 0,
        detailAsked: 0,
        detailRight: 0,
        rightMs: null,
        scanContinent: null,
        scanRecall: null,
      },
    },
    session: null,
  };
}

export function withCard<S extends Course>(state: S, card: CardState): S {
  return { ...state, cards: { ...state.cards, [card.iso2]: card } };
}

export function withProgress<S extends Course>(state: S, change: Partial<Progress>): S {
  return { ...state, progress: { ...state.progress, ...change } };
}

export function withProfile<S extends Course>(state: S): S {
  const { cards, progress } = state;
  const profile = profileOf({
    ...progress,
    isKnown: (iso2) => (cards[iso2]?.lastCorrectStreak ?? 0) > 0,
    presumed: (country) =>
      progress.mindScanDone && !(country.iso2 in cards) ? chanceKnown(progress.knowledge, country) : 0,
  });
  return SCORES.every((name) => profile[name] === state.profile?.[name]) ? state : { ...state, profile };
}

export function setParam<S extends Course>(state: S, param: ParamName, value: number, now: Moment): S {
  if (!Number.isFinite(value) || fitParam(param, value) === state.params[param]) return state;
  const params = { ...state.params, [param]: fitParam(param, value), autoAdjust: false };
  if (param === 'newPerDay') return withParams(state, params, now);
  if (param === 'lessonLength') return withProgress({ ...state, params }, { earlierLength: null });
  return { ...state, params };
}
