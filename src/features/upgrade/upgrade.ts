import { countryOf } from '@/countries/catalog';
import {
  afterRow,
  type AnswerLog,
  type Course,
  dayPlan,
  emptyCourse,
  type Estimate,
  firstEstimate,
  learnInPlace,
  observe,
} from '@/features/course';
import { localDay, utcDay } from '@/lib/calendar';

import { upgradeCards } from './cards';
import type { OldAnswer, OldCourse, OldProgress } from './format1';
import { dayOf, type Timeline, timelineOf } from './timeline';

/** A phone replays this many answers between two looks at the screen. */
export const REPLAY_BATCH = 2000;

type Pause = (share: number) => Promise<void>;

function upgradeAnswer({ id, iso2, shownAs, chosenIso2, correct, ms, at, mode }: OldAnswer): AnswerLog {
  // A wrong "no" on a swipe card names no country either.
  const gaveUp = !correct && chosenIso2 === null && shownAs !== 'swipe';
  return {
    id,
    iso2,
    shownAs,
    chosenIso2,
    correct,
    ms,
    at,
    mode,
    utcOffset: null,
    options: null,
    direction: null,
    gaveUp,
  };
}

async function replayed(answers: AnswerLog[], { times }: Timeline, onProgress: Pause): Promise<Estimate> {
  const estimate = firstEstimate();
  for (let place = 0; place < answers.length; place++) {
    if (place % REPLAY_BATCH === 0) await onProgress(place / answers.length);
    const row = { ...answers[place]!, at: times[place]! };
    learnInPlace(estimate, row.iso2, (own) => afterRow(own, row));
  }
  return estimate;
}

/** Format 1 did not log an introduction, so the replay misses a flag that has had nothing else. */
function withIntroductions(estimate: Estimate, { cards }: OldCourse, { clock }: Timeline): Estimate {
  const shown = { correct: null, guess: 0, gaveUp: false };
  return cards
    .filter(({ iso2, reps }) => reps === 0 && !(iso2 in estimate.traces))
    .reduce(
      (seen, { iso2, scheduledAt }) =>
        observe(seen, countryOf(iso2), { ...shown, at: Math.min(scheduledAt, clock.at) }),
      estimate,
    );
}

/** Format 1 lowered the numbers after every weak lesson and gave nothing back, so format 2 owes those steps. */
function adjustingOf({ params, progress: { recentResults, earlierLength } }: OldCourse): Course['adjusting'] {
  const newPerDay = Math.max(params.newPerDay, emptyCourse().params.newPerDay);
  const found =
    params.autoAdjust && earlierLength !== null ? { newPerDay, lessonLength: earlierLength } : null;
  const answers = recentResults.length;
  return { recentResults, sinceLowering: found ? 0 : answers, sinceStep: answers, found };
}

function awardsOf({ awards }: OldCourse, timeline: Timeline | null): Course['awards'] {
  return awards.map((award) => {
    if (!timeline) return { ...award, earnedDay: utcDay(award.earnedAt) };
    const { clock } = timeline;
    const isAhead = localDay({ at: award.earnedAt, utcOffset: clock.utcOffset }) > clock.day;
    const earnedAt = isAhead ? Math.min(award.earnedAt, clock.at) : award.earnedAt;
    return { ...award, earnedAt, earnedDay: dayOf(timeline, earnedAt) };
  });
}

/** Format 1 counted no lessons, so the goal of the last answer's day is what is left of that day. */
function todayOf(course: Course, { today }: OldProgress): Course['today'] {
  const { clock } = course;
  if (!clock || !today || today.day !== clock.day) return null;
  const { goal, known } = dayPlan(course, clock);
  return { ...today, goal, lessons: 0, faded: null, week: [{ day: today.day, known }] };
}

/**
 * Format 2's course and log for those of format 1, from a database or a backup. It reads no clock, and the same
 * records always give the same result. `onProgress` is awaited between batches, so that the screen can draw.
 */
export async function upgrade(
  old: OldCourse,
  onProgress: Pause,
): Promise<{ course: Course; answers: AnswerLog[] }> {
  const { params, profile, progress } = old;
  const { mindScanDone, typingEnabled, tallies, storiesRead } = progress;
  const answers = old.answers.map(upgradeAnswer);
  const timeline = timelineOf(old);
  const { session, ...empty } = emptyCourse();
  const estimate = timeline
    ? withIntroductions(await replayed(answers, timeline, onProgress), old, timeline)
    : empty;
  const cards = Object.fromEntries(
    (timeline ? upgradeCards(old, timeline) : []).map((card) => [card.iso2, card]),
  );
  const confused = old.confusions.filter(({ count }) => count > 0);
  const onboarded = progress.onboarded || old.cards.length > 0;
  const course: Course = {
    ...empty,
    ...{ params, profile, tallies, storiesRead, cards },
    traces: estimate.traces,
    // The stored knowledge has seen the same first sights as the replay, and MindScan's, which were not logged.
    learner: { ...estimate.learner, knowledge: progress.knowledge ?? estimate.learner.knowledge },
    confusions: Object.fromEntries(confused.map((pair) => [pair.pairKey, pair])),
    awards: awardsOf(old, timeline),
    preferences: {
      ...empty.preferences,
      onboarded,
      mindScanDone,
      typingEnabled,
      focus: progress.startContinent,
    },
    adjusting: adjustingOf(old),
    clock: timeline?.clock ?? null,
    runs: timeline?.runs ?? empty.runs,
    wanted: [...new Set(progress.shownInScan)].filter((iso2) => !(iso2 in cards)),
  };
  return { course: { ...course, today: todayOf(course, progress) }, answers };
}
