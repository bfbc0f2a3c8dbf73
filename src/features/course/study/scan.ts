import { BY_FAMILIARITY, COUNTRIES, countryOf, differOnlyInShade } from '@/countries/catalog';
import { ON_TWO_CONTINENTS } from '@/countries/straddlers';
import { CONTINENTS, type Country, type Iso2 } from '@/countries/types';
import { tallyAnswer } from '@/features/profile/profile';
import type { Tallies } from '@/features/profile/scores';
import { DAY_MS, MINUTE_MS } from '@/lib/calendar';
import { pick } from '@/lib/random';

import { nearestLookAlike } from '../card/confusion';
import { type Course, withPreferences, withProfile } from '../course';
import { withParams } from '../day/today';
import { recall } from '../learner/estimate';
import { type CourseParams, fitParam } from '../params/params';
import { nameAmongSix, sideBySide, swipeQuestion } from '../questions/questions';
import type { Question, ScanTask } from '../questions/steps';
import type { Context, CourseTime } from '../time';
import {
  type Answer,
  newStudy,
  type Screen,
  type Study,
  type Studying,
  type StudyRules,
  withSession,
} from './study';

const TASKS: ScanTask[] = [
  'recognition',
  'recognition',
  'recognition',
  'lookAlike',
  'lookAlike',
  'continent',
  'speed',
  'recall',
];
/** The flag to keep in mind is one of this many least-known, so that recalling it shows memory. */
const OBSCURE_FLAGS = 30;
/** Each task takes one of this many flags that suit the learner, so that no two scans are alike. */
const SUITED_FLAGS = 6;

interface Scan extends Study {
  mode: 'scan';
  /** When the flag to keep in mind may be asked. */
  recallFrom: number;
}

export function openScan(state: Course, context: Context): Studying<Scan> {
  return { ...state, session: { ...newStudy(state, context, TASKS.length), mode: 'scan', recallFrom: 0 } };
}

/** Flags that the learner has not met tell the most, for as long as there are enough of them. */
function candidates({ cards, session }: Studying<Scan>): Country[] {
  const unshown = BY_FAMILIARITY.filter(({ iso2 }) => !session.shown.includes(iso2));
  const unmet = unshown.filter(({ iso2 }) => !(iso2 in cards));
  return unmet.length >= OBSCURE_FLAGS ? unmet : unshown;
}

/** A flag that the learner is about as likely to know as not: its answer tells the most. */
function tellingFlag(state: Studying<Scan>, task: ScanTask, { at, random }: Context): Iso2 | undefined {
  const suited = candidates(state)
    .filter(({ iso2 }) => task !== 'continent' || !ON_TWO_CONTINENTS.includes(iso2))
    .map((country) => ({ iso2: country.iso2, offEven: Math.abs(recall(state, country, at) - 0.5) }))
    .sort((a, b) => a.offEven - b.offEven);
  return pick(suited.slice(0, SUITED_FLAGS), random)?.iso2;
}

function questionOfTask(state: Course, task: ScanTask, iso2: Iso2, { random }: Context): Question {
  if (task === 'continent') return { kind: 'continent', iso2, options: [...CONTINENTS] };
  if (task === 'speed') return swipeQuestion(state, iso2, random);
  if (task !== 'lookAlike') return nameAmongSix(state, iso2, random);
  const twin = countryOf(iso2).lookAlikes.find((other) => !differOnlyInShade(iso2, other));
  return sideBySide(iso2, twin ?? nearestLookAlike(iso2), random);
}

function nextScreen(state: Studying<Scan>, context: Context): Screen | undefined {
  const { shown, summary, recallFrom } = state.session;
  const [memorised] = shown;
  if (memorised === undefined) {
    const flag = pick(candidates(state).slice(-OBSCURE_FLAGS), context.random);
    return flag && { kind: 'introduction', iso2: flag.iso2, lookAlike: null, scanTask: 'memorise' };
  }
  const scanTask = TASKS[summary.answered];
  if (!scanTask) return undefined;
  if (scanTask === 'recall')
    return { ...questionOfTask(state, scanTask, memorised, context), scanTask, notBefore: recallFrom };
  const iso2 = tellingFlag(state, scanTask, context);
  return iso2 === undefined ? undefined : { ...questionOfTask(state, scanTask, iso2, context), scanTask };
}

function talliesAfter({ tallies }: Course, { step, row, correct }: Answer): Tallies {
  if (step.scanTask === 'recall') return { ...tallies, scanRecall: correct };
  if (step.scanTask === 'continent') return { ...tallies, scanContinent: correct };
  return tallyAnswer(tallies, { ...row, correct });
}

/** About how many of the 195 the learner knows, met or not. */
export function flagsPresumed(state: Course, { at }: Pick<CourseTime, 'at'>): number {
  return Math.round(COUNTRIES.reduce((sum, country) => sum + recall(state, country, at + DAY_MS), 0));
}

function paramsFor(state: Course, time: CourseTime): CourseParams {
  const share = flagsPresumed(state, time) / COUNTRIES.length;
  return {
    ...state.params,
    newPerDay: fitParam('newPerDay', (state.tallies.scanRecall === false ? 4 : 6) + 6 * share),
    lessonLength: share > 0.6 ? 20 : 15,
    similarity: fitParam('similarity', Math.round(3 + 6 * share) / 10),
    reviewCap: 20 * Math.round(3 + share),
  };
}

export const scanRules: StudyRules<Scan> = {
  nextScreen,
  // By the device's clock, which the screen counts down on.
  introduced: (state, _, { device }) => withSession(state, { recallFrom: device.at + MINUTE_MS }),
  answered: (state, answer) => ({ ...state, tallies: talliesAfter(state, answer) }),

  /** Numbers that the learner has set themselves stay. */
  finished(state, context) {
    const placed = withProfile(withPreferences(state, { onboarded: true, mindScanDone: true }));
    return state.params.autoAdjust ? withParams(placed, paramsFor(state, context)) : placed;
  },
};
