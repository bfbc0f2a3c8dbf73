import * as v from 'valibot';

import { ContinentSchema, Iso2Schema } from '@/countries/schemas';
import type { Award } from '@/features/awards/award';
import { profileOf, SCORES } from '@/features/profile/profile';
import { ProfileSchema, TalliesSchema } from '@/features/profile/scores';

import type { CardState } from './card/card';
import { ClockSchema } from './day/clock';
import { type Schedule, TodaySchema } from './day/schedule';
import { RunsSchema } from './day/streak';
import { chanceKnown, firstEstimate, LearnerSchema } from './learner/estimate';
import { AdjustingSchema, FIRST_ADJUSTING } from './params/autoAdjust';
import { DEFAULT_PARAMS, ParamsSchema } from './params/params';
import { type Preferences, PreferencesSchema } from './params/preferences';

/** A check that has been begun. */
const CheckSchema = v.object({
  area: v.nullable(ContinentSchema),
  left: v.array(Iso2Schema),
  missed: v.array(Iso2Schema),
});

/** The records of which there is only one. Each is stored on its own, under its name here. */
export const CourseDocumentsSchema = v.object({
  params: ParamsSchema,
  preferences: PreferencesSchema,
  adjusting: AdjustingSchema,
  learner: LearnerSchema,
  clock: v.nullable(ClockSchema),
  today: v.nullable(TodaySchema),
  runs: RunsSchema,
  /** At most one for each area. */
  checks: v.array(CheckSchema),
  wanted: v.array(Iso2Schema),
  /** Ids of the awards that no screen has announced yet. */
  unannounced: v.array(v.string()),
  /** Null before any answer. */
  profile: v.nullable(ProfileSchema),
  tallies: TalliesSchema,
  storiesRead: v.array(Iso2Schema),
});
export type CourseDocuments = v.InferOutput<typeof CourseDocumentsSchema>;

/** All that is stored of the course, but for the log. */
export interface Course extends Schedule, CourseDocuments {
  awards: Award[];
}

export function emptyCourse(): Course & { session: null } {
  return {
    cards: {},
    confusions: {},
    awards: [],
    ...firstEstimate(),
    params: DEFAULT_PARAMS,
    preferences: { onboarded: false, mindScanDone: false, typingEnabled: false, focus: null },
    adjusting: FIRST_ADJUSTING,
    clock: null,
    today: null,
    runs: { run: null, runBefore: null },
    checks: [],
    wanted: [],
    unannounced: [],
    profile: null,
    tallies: {
      answers: 0,
      detailAsked: 0,
      detailRight: 0,
      rightMs: null,
      scanContinent: null,
      scanRecall: null,
    },
    storiesRead: [],
    session: null,
  };
}

export function withPreferences<S extends Course>(state: S, change: Partial<Preferences>): S {
  return { ...state, preferences: { ...state.preferences, ...change } };
}

export function withCards<S extends Course>(state: S, ...changed: CardState[]): S {
  if (changed.length === 0) return state;
  const cards = { ...state.cards };
  for (const card of changed) cards[card.iso2] = card;
  return { ...state, cards };
}

export function withProfile<S extends Course>(state: S): S {
  const { cards, preferences, tallies, storiesRead } = state;
  const profile = profileOf({
    tallies,
    storiesRead,
    isKnown: (iso2) => (cards[iso2]?.lastCorrectStreak ?? 0) > 0,
    presumed: (country) =>
      preferences.mindScanDone && !(country.iso2 in cards) ? chanceKnown(state, country) : 0,
  });
  return SCORES.every((name) => profile[name] === state.profile?.[name]) ? state : { ...state, profile };
}
