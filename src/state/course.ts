import { atom } from 'jotai';

import { saveCourseRecords } from '@/db/courseStore';
import {
  advance,
  type CourseEvent,
  type CourseRecords,
  type CourseState,
  emptyCourse,
} from '@/features/course';
import { i18n } from '@/i18n/translator';
import { readClock, tickHaptics } from '@/services/device/device';

import { nowAtom } from './clock';
import { showToast } from './overlays';
import { enqueue, persist } from './storage';
import { store } from './store';

/** The one truth. Screens read what `courseViews.ts` derives from it. */
export const courseAtom = atom<CourseState>(emptyCourse());

export function showCourse(state: CourseState): void {
  if (!state.session?.step) store.set(nowAtom, readClock());
  store.set(courseAtom, state);
}

function isEmpty(records: CourseRecords): boolean {
  return Object.values(records).every((part) => !part || (Array.isArray(part) && part.length === 0));
}

/** Resolves once the event is stored and shown. */
export function send(event: CourseEvent): Promise<void> {
  return enqueue(async () => {
    const course = store.get(courseAtom);
    const { state, records } = advance(course, event, readClock(), Math.random);
    const feedback = state.session?.feedback;
    if (feedback && feedback !== course.session?.feedback) {
      // Feedback need not wait for the disk. Moving on does, since `next` queues behind this write.
      showCourse(state);
      tickHaptics(feedback.correct);
    }
    if (!isEmpty(records)) await persist((db) => saveCourseRecords(db, records));
    if (state.progress.mindScanDone && !course.progress.mindScanDone) {
      showToast(i18n.t('scan.ready', { value: state.params.newPerDay }));
    }
    showCourse(state);
  });
}
