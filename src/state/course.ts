import { atom } from 'jotai';
import { startTransition } from 'react';

import { saveCourseRecords } from '@/db/courseStore';
import {
  advance,
  type AnswerLog,
  type CourseEvent,
  type CourseRecords,
  type CourseState,
  emptyCourse,
  verdictOn,
} from '@/features/course';
import { readClock, tickHaptics } from '@/services/device/device';

import { nowAtom } from './clock';
import { letScreenDraw } from './drawing';
import { flashingAtom, isFlash, sessionAtom } from './session';
import { enqueue, persist, saveFaultAtom, saveFaultSetAsideAtom } from './storage';
import { store } from './store';

/** The one truth. Screens read what `courseViews.ts` derives from it. */
export const courseAtom = atom<CourseState>(emptyCourse());

export function showCourse(state: CourseState): void {
  const show = (): void => {
    if (!state.session?.step) store.set(nowAtom, readClock());
    store.set(courseAtom, state);
  };
  // A study covers the screens that read the rest, so they catch up in the background.
  if (state.session) startTransition(show);
  else show();
  store.set(sessionAtom, state.session);
  store.set(flashingAtom, isFlash(state.session?.feedback));
}

/** The event whose records are being written. */
let writing: { before: CourseState; after: CourseState; answers: AnswerLog[] } | null = null;

/** The course that goes with the stored log. */
export function courseAsStored(): CourseState {
  return writing?.before ?? store.get(courseAtom);
}

/** The course with the event that a failing write holds up, and the rows that the stored log lacks for it. */
export function latestCourse(): { course: CourseState; unsaved: AnswerLog[] } {
  return { course: writing?.after ?? store.get(courseAtom), unsaved: writing?.answers ?? [] };
}

function isEmpty({ documents, ...lists }: CourseRecords): boolean {
  return [Object.keys(documents), ...Object.values(lists)].every((list) => list.length === 0);
}

/** A right answer turns mint before the course has learnt from it and planned the next question. */
async function flashIfRight(event: CourseEvent): Promise<void> {
  const { session } = store.get(courseAtom);
  if (event.type !== 'answer' || !session || !isFlash(verdictOn(session, event)?.feedback)) return;
  store.set(flashingAtom, true);
  await letScreenDraw();
}

function take(event: CourseEvent): Promise<void> {
  return enqueue(async () => {
    await flashIfRight(event);
    const course = store.get(courseAtom);
    const { state, records } = advance(course, event, readClock(), Math.random);
    const feedback = state.session?.feedback;
    if (feedback && feedback !== course.session?.feedback) {
      // Feedback need not wait for the disk. Moving on does, since `next` queues behind this write.
      showCourse(state);
      tickHaptics(feedback.correct);
    }
    if (!isEmpty(records)) {
      writing = { before: course, after: state, answers: records.answers };
      await persist((db) => saveCourseRecords(db, records)).finally(() => (writing = null));
    }
    showCourse(state);
  });
}

/** Resolves once the event is stored and shown. Only leaving does not wait behind a write that is failing. */
export async function send(event: CourseEvent): Promise<void> {
  const taken = take(event);
  if (!store.get(saveFaultAtom) || event.type === 'tick') return taken;
  if (event.type === 'leave') return showCourse({ ...store.get(courseAtom), session: null });
  // The learner is about to wait, and should see why.
  store.set(saveFaultSetAsideAtom, false);
  return taken;
}
