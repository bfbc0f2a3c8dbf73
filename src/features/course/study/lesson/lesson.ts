import { areNearIdentical, isIso2 } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';
import { MENDED_PAIR_PRIZES, prizesForLesson } from '@/features/awards/awards';
import { excluding } from '@/lib/lists';

import { changeConfusion, pairKeyOf, pairsToDrill } from '../../card/confusion';
import type { Course } from '../../course';
import { flagsToMeet } from '../../day/newFlags';
import { countersOf, workload } from '../../day/today';
import { adjustmentsBetween, autoAdjust, noteResult } from '../../params/autoAdjust';
import { introductionOf } from '../../questions/questions';
import type { Context, CourseTime } from '../../time';
import { recordAnswer } from '../answer';
import { grant } from '../awarding';
import { startCard } from '../starting';
import { type Answer, newStudy, type StudyRules, withSession, withSummary } from '../study';
import { nextLessonScreen } from './filling';
import { type InLesson, type Lesson, MAX_INTRODUCTIONS } from './state';

const LEARN_MORE = 5;
/** With fewer flags in play, a lesson asks each once. */
const FLAGS_FOR_FULL_LESSON = 3;

/** The next five new flags, no two of them near-identical. */
export function fiveMore(state: Course, { day }: CourseTime): Iso2[] {
  const flags: Iso2[] = [];
  for (const { iso2 } of flagsToMeet(state, day)) {
    if (flags.length < LEARN_MORE && !flags.some((other) => areNearIdentical(iso2, other))) flags.push(iso2);
  }
  return flags;
}

export function openLesson(state: Course, context: Context, flags: Iso2[] = []): InLesson {
  const { lessonLength } = state.params;
  const cards = Object.values(state.cards);
  const met = cards.length;
  const { newLeft } = workload(state, countersOf(state, context), 0);
  const chosen =
    met + newLeft + flags.length === 0 ? fiveMore(state, context) : [...new Set(flags)].filter(isIso2);
  const unmet = chosen.filter((iso2) => !(iso2 in state.cards)).slice(0, MAX_INTRODUCTIONS);
  const demanded = [...unmet, ...chosen.filter((iso2) => iso2 in state.cards)].slice(0, lessonLength);
  const inPlay = met + Math.max(newLeft, unmet.length);
  const session: Lesson = {
    ...newStudy(state, context, inPlay < FLAGS_FOR_FULL_LESSON ? inPlay : lessonLength),
    mode: 'lesson',
    demanded,
    pairs: pairsToDrill(state),
    started: [],
    introductions: 0,
    asksUntaught: cards.some(({ reps }) => reps > 0) || state.preferences.mindScanDone,
  };
  return { ...state, session };
}

/** A right answer against the other flag of a pair that the lesson drills takes one off its count, once. */
function withPairDrilled(state: InLesson, { step, correct }: Answer, context: Context): InLesson {
  if (!('against' in step) || step.against === undefined) return state;
  const pairKey = pairKeyOf(step.iso2, step.against);
  if (!state.session.pairs.includes(pairKey)) return state;
  const drilled = withSession(state, { pairs: excluding(state.session.pairs, pairKey) });
  if (!correct) return drilled;
  const confusions = changeConfusion(state.confusions, pairKey, -1);
  return grant({ ...drilled, confusions }, pairKey in confusions ? [] : MENDED_PAIR_PRIZES, context);
}

function answered(state: InLesson, answer: Answer, context: Context): InLesson {
  const { iso2, isNew } = answer.step;
  const { started } = state.session;
  const noted = { ...state, adjusting: noteResult(state.adjusting, answer.correct) };
  const recorded = recordAnswer(
    isNew ? withSession(noted, { started: [...started, iso2] }) : noted,
    answer,
    context,
  );
  return withPairDrilled(recorded, answer, context);
}

function finished(state: InLesson, context: Context): InLesson {
  const { summary } = state.session;
  const { today } = state;
  if (summary.answered === 0 || !today) return state;
  // It counts for the day of its last answer, which may have waited overnight for Continue.
  const tuned = { ...state, today: { ...today, lessons: today.lessons + 1 }, ...autoAdjust(state) };
  const adjustments = adjustmentsBetween(state.params, tuned.params);
  return grant(withSummary(tuned, { adjustments }), prizesForLesson(summary), context);
}

export const lessonRules: StudyRules<Lesson> = {
  nextScreen: nextLessonScreen,
  insteadOfMiss: (state, { iso2, isNew }) => (isNew ? introductionOf(state, iso2) : undefined),
  introduced(state, iso2, context) {
    const { started, introductions } = state.session;
    return withSession(startCard(state, iso2, false, context), {
      started: [...started, iso2],
      introductions: introductions + 1,
    });
  },
  answered,
  finished,
};
