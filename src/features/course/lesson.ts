import { isDue } from './card';
import { pairsToDrill } from './confusion';
import { todayOf, withToday } from './day';
import { workload } from './plan';
import { emptySession, type Context, type CourseState, type InSession } from './state';

const LEARN_MORE = 5;
/** With fewer flags in play, a lesson asks each once. */
const FLAGS_FOR_FULL_LESSON = 3;

export function allowMoreFlags(state: CourseState, context: Context): CourseState {
  return withToday(state, context, { extraNew: Math.max(LEARN_MORE, todayOf(state, context).extraNew) });
}

export function openLesson(state: CourseState, context: Context): InSession {
  const cards = Object.values(state.cards);
  const due = cards.filter((card) => isDue(card, context));
  const inPlay = cards.length + workload(state, context, due.length).newLeft;
  if (inPlay === 0) return openLesson(allowMoreFlags(state, context), context);
  const length = inPlay < FLAGS_FOR_FULL_LESSON ? inPlay : state.params.lessonLength;
  return { ...state, session: { ...emptySession('lesson', length), pairs: pairsToDrill(state) } };
}
