import { BY_FAMILIARITY, countryOf, differOnlyInShade } from '@/countries/catalog';
import { CONTINENTS, type Iso2 } from '@/countries/types';
import { tallyAnswer } from '@/features/profile/profile';
import type { Tallies } from '@/features/profile/scores';
import { MINUTE_MS } from '@/lib/calendar';
import { pick } from '@/lib/random';

import { nearestLookAlike } from '../card/confusion';
import { type Course, withProfile, withProgress } from '../course';
import { withParams } from '../day/today';
import {
  chanceKnown,
  expectedFlagsKnown,
  firstKnowledge,
  type Knowledge,
  learnFromFirstSight,
} from '../learner/knowledge';
import { firstMemory } from '../learner/memory';
import { type CourseParams, DEFAULT_PARAMS, fitParam } from '../params/params';
import { shownAs } from '../questions/grade';
import { choiceQuestion, sideBySide, swipeQuestion } from '../questions/questions';
import type { Introduction, Question, ScanTask, Step } from '../questions/steps';
import type { Context } from '../time';
import { type Answer, newStudy, type Study, type Studying, type StudyRules, withSession } from './study';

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

interface Scan extends Study {
  mode: 'scan';
  /** What it has found so far. It is kept only if the scan is finished. */
  findings: { knowledge: Knowledge; tallies: Tallies; named: Iso2[]; recallFrom: number };
}

export type InScan = Studying<Scan>;

export function openScan(state: Course): InScan {
  const findings = { knowledge: firstKnowledge(), tallies: state.progress.tallies, named: [], recallFrom: 0 };
  return { ...state, session: { ...newStudy(TASKS.length), mode: 'scan', findings } };
}

/** A flag that the learner is about as likely to know as not: its answer tells the most. */
function tellingFlag(knowledge: Knowledge, shown: Iso2[], { random }: Context): Iso2 | undefined {
  const suited = BY_FAMILIARITY.filter(({ iso2 }) => !shown.includes(iso2))
    .map((country) => ({ iso2: country.iso2, offEven: Math.abs(chanceKnown(knowledge, country) - 0.5) }))
    .sort((a, b) => a.offEven - b.offEven);
  return pick(suited.slice(0, SUITED_FLAGS), random)?.iso2;
}

function questionOfTask(state: Course, task: ScanTask, iso2: Iso2, { random }: Context): Question {
  if (task === 'continent') return { kind: 'continent', iso2, options: [...CONTINENTS] };
  if (task === 'speed') return swipeQuestion(state, iso2, random);
  if (task !== 'lookAlike') return choiceQuestion(state, iso2, 6, random);
  const twin = countryOf(iso2).lookAlikes.find((other) => !differOnlyInShade(iso2, other));
  return sideBySide(iso2, twin ?? nearestLookAlike(iso2), random);
}

function nextScanScreen(state: InScan, context: Context): ScanScreen | undefined {
  const { shown, summary, findings } = state.session;
  const [memorised] = shown;
  if (memorised === undefined) {
    const flag = pick(BY_FAMILIARITY.slice(-OBSCURE_FLAGS), context.random);
    return flag && { kind: 'introduction', iso2: flag.iso2, lookAlike: null, scanTask: 'memorise' };
  }
  const scanTask = TASKS[summary.answered];
  if (!scanTask) return undefined;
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

function startRecallWait(state: InScan, iso2: Iso2, { at }: Context): InScan {
  const { findings } = state.session;
  return withSession(state, {
    findings: { ...findings, named: [iso2], recallFrom: at + MINUTE_MS },
  });
}

function noteScanAnswer(state: InScan, { step, result: { correct, guess }, ms }: Answer): InScan {
  const { findings } = state.session;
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

function finishScan(state: InScan, context: Context): InScan {
  const { findings } = state.session;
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

export function skipScan(state: Course, context: Context): Course & { session: null } {
  const closed = { ...state, session: null };
  if (state.progress.onboarded) return closed;
  return withParams(withProgress(closed, { onboarded: true }), DEFAULT_PARAMS, context);
}

export const scanRules: StudyRules<Scan> = {
  nextScreen: nextScanScreen,
  introduced: startRecallWait,
  answered: (state, answer) => ({ state: noteScanAnswer(state, answer) }),
  finished: finishScan,
};
