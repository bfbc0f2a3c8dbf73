import { BY_FAMILIARITY, countryOf, differOnlyInShade } from '@/countries/catalog';
import { CONTINENTS, type Iso2 } from '@/countries/types';
import { tallyAnswer, withProfile } from '@/features/profile/profile';
import { pick } from '@/features/random/random';
import { MINUTE_MS } from '@/features/time/calendar';

import { nearestLookAlike } from './confusion';
import { shownAs, type Grade } from './grade';
import { chanceKnown, expectedFlagsKnown, firstKnowledge, learnFromFirstSight } from './knowledge';
import { firstMemory } from './memory';
import { fitParam, withParams } from './params';
import { choiceQuestion, sideBySide, swipeQuestion } from './questions';
import { DEFAULT_PARAMS, type CourseParams, type Knowledge } from './records';
import type { Introduction, Question, ScanTask, Step } from './session';
import {
  emptySession,
  withProgress,
  withSession,
  type Context,
  type CourseState,
  type InSession,
} from './state';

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

type ScanScreen = (Question | Introduction) & Pick<Step, 'scanTask' | 'notBefore'>;

export function openScan(state: CourseState): InSession {
  const findings = { knowledge: firstKnowledge(), tallies: state.progress.tallies, named: [], recallFrom: 0 };
  return { ...state, session: { ...emptySession('scan', TASKS.length), findings } };
}

/** A flag that the learner is about as likely to know as not: its answer tells the most. */
function tellingFlag(knowledge: Knowledge, shown: Iso2[], { random }: Context): Iso2 | undefined {
  const suited = BY_FAMILIARITY.filter(({ iso2 }) => !shown.includes(iso2))
    .map((country) => ({ iso2: country.iso2, offEven: Math.abs(chanceKnown(knowledge, country) - 0.5) }))
    .sort((a, b) => a.offEven - b.offEven);
  return pick(suited.slice(0, SUITED_FLAGS), random)?.iso2;
}

function questionOfTask(state: CourseState, task: ScanTask, iso2: Iso2, { random }: Context): Question {
  if (task === 'continent') return { kind: 'continent', iso2, options: [...CONTINENTS] };
  if (task === 'speed') return swipeQuestion(state, iso2, random);
  if (task !== 'lookAlike') return choiceQuestion(state, iso2, 6, random);
  const twin = countryOf(iso2).lookAlikes.find((other) => !differOnlyInShade(iso2, other));
  return sideBySide(iso2, twin ?? nearestLookAlike(iso2), random);
}

export function nextScanScreen(state: InSession, context: Context): ScanScreen | undefined {
  const { shown, summary, findings } = state.session;
  const [memorised] = shown;
  if (memorised === undefined) {
    const flag = pick(BY_FAMILIARITY.slice(-OBSCURE_FLAGS), context.random);
    return flag && { kind: 'introduction', iso2: flag.iso2, lookAlike: null, scanTask: 'memorise' };
  }
  const scanTask = TASKS[summary.answered];
  if (!scanTask || !findings) return undefined;
  if (scanTask === 'recall') {
    return {
      ...questionOfTask(state, scanTask, memorised, context),
      scanTask,
      notBefore: findings.recallFrom,
    };
  }
  const iso2 = tellingFlag(findings.knowledge, shown, context);
  return iso2 === undefined ? undefined : { ...questionOfTask(state, scanTask, iso2, context), scanTask };
}

export function startRecallWait(state: InSession, iso2: Iso2, { at }: Context): InSession {
  const { findings } = state.session;
  return withSession(state, {
    findings: findings && { ...findings, named: [iso2], recallFrom: at + MINUTE_MS },
  });
}

export function noteScanAnswer(
  state: InSession,
  step: Step & Question,
  { correct, guess }: Grade,
  ms: number,
): InSession {
  const { findings } = state.session;
  if (!findings) return state;
  if (step.scanTask === 'recall') {
    return withSession(state, {
      findings: { ...findings, tallies: { ...findings.tallies, scanRecall: correct } },
    });
  }
  const tallies =
    step.kind === 'continent'
      ? { ...findings.tallies, scanContinent: correct }
      : tallyAnswer(findings.tallies, { shownAs: shownAs(step), correct, ms });
  const knowledge = learnFromFirstSight(findings.knowledge, countryOf(step.iso2), correct, guess);
  const named = correct ? findings.named : [...findings.named, step.iso2];
  return withSession(state, { findings: { ...findings, tallies, knowledge, named } });
}

function paramsFor(knowledge: Knowledge, recalled: boolean): CourseParams {
  const share = expectedFlagsKnown(knowledge) / BY_FAMILIARITY.length;
  return {
    ...DEFAULT_PARAMS,
    newPerDay: fitParam('newPerDay', (recalled ? 6 : 4) + 6 * share),
    lessonLength: share > 0.6 ? 20 : 15,
    similarity: fitParam('similarity', Math.round(3 + 6 * share) / 10),
    reviewCap: 20 * Math.round(2 + 2 * share),
  };
}

export function finishScan(state: InSession, context: Context): InSession {
  const { findings } = state.session;
  if (!findings) return state;
  const { knowledge, tallies, named } = findings;
  const placed = withProgress(state, {
    onboarded: true,
    mindScanDone: true,
    knowledge,
    memory: firstMemory(tallies.scanRecall === true),
    tallies,
    shownInScan: named,
  });
  return withProfile(withParams(placed, paramsFor(knowledge, tallies.scanRecall === true), context));
}

export function skipScan(state: CourseState, context: Context): CourseState {
  const closed = { ...state, session: null };
  if (state.progress.onboarded) return closed;
  return withParams(withProgress(closed, { onboarded: true }), DEFAULT_PARAMS, context);
}
