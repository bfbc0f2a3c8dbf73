import { atom } from 'jotai';

import { saveCourseRecords } from '@/db/courseStore';
import { advance, type CourseEvent } from '@/features/course/advance';
import { nemesisList } from '@/features/course/nemesis';
import { currentStreak, dayPlan } from '@/features/course/plan';
import type { SessionView } from '@/features/course/session';
import { type CourseRecords, type CourseState, emptyCourse } from '@/features/course/state';
import { i18n } from '@/i18n/translator';
import { readClock, tickHaptics } from '@/services/device/device';

import { foregroundAtom, nowAtom } from './clock';
import { showToast } from './overlays';
import { enqueue, persist } from './storage';
import { store } from './store';

/** The course as stored. It rests while questions are on screen, so that the tabs beneath don't redraw for each answer. */
export const courseAtom = atom<CourseState>(emptyCourse());
export const sessionAtom = atom<SessionView | null>(null);

export const cardsAtom = atom((get) => get(courseAtom).cards);
export const flagsMetAtom = atom((get) => Object.keys(get(cardsAtom)).length);
export const onboardedAtom = atom((get) => get(courseAtom).progress.onboarded);
export const planAtom = atom((get) => dayPlan(get(courseAtom), get(nowAtom)));
export const streakAtom = atom((get) => currentStreak(get(courseAtom), get(nowAtom)));
export const nemesisAtom = atom((get) => nemesisList(get(courseAtom), get(nowAtom).at));

let course = store.get(courseAtom);

export function showCourse(state: CourseState): void {
  course = state;
  // Widgets read it when the app is left, which can be in the middle of a lesson.
  if (!state.session?.step || !store.get(foregroundAtom)) {
    store.set(nowAtom, readClock());
    store.set(courseAtom, state);
  }
  store.set(sessionAtom, state.session);
}

function isEmpty(records: CourseRecords): boolean {
  return Object.values(records).every((part) => !part || (Array.isArray(part) && part.length === 0));
}

/** Resolves once the event is stored and shown. */
export function send(event: CourseEvent): Promise<void> {
  return enqueue(async () => {
    const { state, records } = advance(course, event, readClock(), Math.random);
    const feedback = state.session?.feedback;
    if (feedback && feedback !== course.session?.feedback) {
      // Feedback need not wait for the disk. Moving on does, since `next` queues behind this write.
      store.set(sessionAtom, state.session);
      tickHaptics(feedback.correct);
    }
    if (!isEmpty(records)) await persist((db) => saveCourseRecords(db, records));
    if (state.progress.mindScanDone && !course.progress.mindScanDone) {
      showToast(i18n.t('scan.ready', { value: state.params.newPerDay }));
    }
    showCourse(state);
  });
}
