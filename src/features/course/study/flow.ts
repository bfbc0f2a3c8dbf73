import type { AnswerLog } from '../learner/log';
import { contrastFor, grade } from '../questions/grade';
import type { Reply } from '../questions/steps';
import type { Context } from '../time';
import { fixRules } from './fix';
import { lessonRules } from './lesson/lesson';
import { scanRules } from './scan';
import { type Study, type Studying, type StudyRules, withSession, withSummary } from './study';

const RULES: Record<Study['mode'], StudyRules<Study>> = {
  lesson: lessonRules,
  fix: fixRules,
  scan: scanRules,
};

function planUpcoming(state: Studying, context: Context): Studying {
  const { mode, shown, step } = state.session;
  const screen = RULES[mode].nextScreen(state, context);
  if (!screen) return withSession(state, { upcoming: null });
  return withSession(RULES[mode].planned?.(state, screen) ?? state, {
    // Counting on from the time keeps a late tap on one session from answering the next.
    upcoming: { ...screen, id: (step?.id ?? context.at) + 1 },
    shown: [...shown, screen.iso2],
  });
}

function showUpcoming(state: Studying, context: Context): Studying {
  const { mode, upcoming } = state.session;
  const shown = withSession(state, { step: upcoming, upcoming: null, feedback: null });
  return upcoming ? shown : (RULES[mode].finished?.(shown, context) ?? shown);
}

export function moveOn(state: Studying, context: Context): Studying {
  return showUpcoming(planUpcoming(state, context), context);
}

export function leaveStep(state: Studying, stepId: number, context: Context): Studying {
  const { step, feedback, mode } = state.session;
  if (step?.id !== stepId) return state;
  if (step.kind !== 'introduction') return feedback ? showUpcoming(state, context) : state;
  return moveOn(RULES[mode].introduced?.(state, step.iso2, context) ?? state, context);
}

export function answerStep(
  state: Studying,
  { stepId, reply, ms }: { stepId: number; reply: Reply; ms: number },
  context: Context,
): { state: Studying; log?: AnswerLog } {
  const { step, feedback, mode, summary } = state.session;
  if (step?.id !== stepId || step.kind === 'introduction' || feedback) return { state };
  const result = grade(step, reply);
  if (!result) return { state };
  const untaught = mode === 'lesson' && !(step.iso2 in state.cards);
  const verdict = { reply, correct: result.correct, untaught, contrast: contrastFor(step, result) };
  const counted = withSummary(withSession(state, { feedback: verdict }), {
    answered: summary.answered + 1,
    correct: summary.correct + Number(result.correct),
  });
  const wholeMs = Number.isFinite(ms) ? Math.max(0, Math.round(ms)) : 0;
  const recorded = RULES[mode].answered(counted, { step, result, ms: wholeMs }, context);
  return { state: planUpcoming(recorded.state, context), log: recorded.log };
}
