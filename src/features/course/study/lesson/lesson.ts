import { prizesForLesson } from '@/features/awards/awards';
import { excluding, including } from '@/lib/lists';

import { newCard } from '../../card/card';
import { pairsToDrill } from '../../card/confusion';
import { isDue } from '../../card/formulas';
import { type Course, withProgress } from '../../course';
import { workload } from '../../day/plan';
import { todayOf, withToday } from '../../day/today';
import { valuesForTaught } from '../../learner/memory';
import { autoAdjust } from '../../params/autoAdjust';
import type { Context } from '../../time';
import { recordAnswer, withStarted } from '../answer';
import { grant, newStudy, type Studying, type StudyRules, withSession, withSummary } from '../study';
import { nextLessonScreen, pairsAfter } from './filling';
import type { InLesson } from './state';

const LEARN_MORE = 5;
/** With fewer flags in play, a lesson asks each once. */
const FLAGS_FOR_FULL_LESSON = 3;

export function allowMoreFlags(state: Course, context: Context): Course {
  return withToday(state, context, { extraNew: Math.max(LEARN_MORE, todayOf(state, context).extraNew) });
}

export function openLesson(state: Course, context: Context): InLesson {
  const cards = Object.values(state.cards);
  const due = cards.filter((card) => isDue(card, context));
  const inPlay = cards.length + workload(state, context, due.length).newLeft;
  if (inPlay === 0) return openLesson(allowMoreFlags(state, context), context);
  const length = inPlay < FLAGS_FOR_FULL_LESSON ? inPlay : state.params.lessonLength;
  return {
    ...state,
    session: { ...newStudy(length), mode: 'lesson', pairs: pairsToDrill(state), retries: [], started: [] },
  };
}

function adjusted(state: InLesson): InLesson {
  const news = autoAdjust(state.params, state.progress);
  let next = withSummary(state, news);
  for (const { param, from, to } of news.adjustments) {
    next = { ...next, params: { ...next.params, [param]: to } };
    if (param === 'lessonLength')
      next = withProgress(next, { earlierLength: state.progress.earlierLength ?? from });
  }
  return next;
}

export function takeOfferedLength<T extends Studying>(state: T): T {
  const lessonLength = state.session.summary.offeredLength;
  if (lessonLength === null) return state;
  const restored = withProgress(
    { ...state, params: { ...state.params, lessonLength } },
    { earlierLength: null },
  );
  return withSummary(restored, { offeredLength: null });
}

export const lessonRules: StudyRules<InLesson['session']> = {
  nextScreen: nextLessonScreen,
  planned: (state, screen) => withSession(state, { pairs: pairsAfter(state, screen) }),
  introduced(state, iso2, context) {
    const taught = withStarted(state, newCard(iso2, valuesForTaught(state.progress), context), context);
    return withSession(taught, { started: [...state.session.started, iso2] });
  },
  answered(state, answer, context) {
    const { iso2 } = answer.step;
    const { started, retries } = state.session;
    const noted = withSession(state, {
      started: iso2 in state.cards ? started : [...started, iso2],
      retries: (answer.result.correct ? excluding : including)(retries, iso2),
    });
    return recordAnswer(noted, answer, context);
  },
  finished: (state, { at }) => grant(adjusted(state), prizesForLesson(state.session.summary), at),
};
