import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { type CourseState, currentStreak, dayPlan, nemesisList } from '@/features/course';

import { nowAtom } from './clock';
import { courseAtom } from './course';

export const sessionAtom = atom((get) => get(courseAtom).session);

/** It skips the changes made while questions are on screen, so that the tabs beneath don't redraw for each answer. */
const settledAtom = selectAtom<CourseState, CourseState>(courseAtom, (course, settled) =>
  course.session?.step && settled ? settled : course,
);

export const cardsAtom = atom((get) => get(settledAtom).cards);
export const awardsAtom = atom((get) => get(settledAtom).awards);
export const paramsAtom = atom((get) => get(settledAtom).params);
export const profileAtom = atom((get) => get(settledAtom).profile);
export const preferencesAtom = atom((get) => get(settledAtom).progress);
export const answerCountAtom = atom((get) => get(settledAtom).progress.tallies.answers);
export const flagsMetAtom = atom((get) => Object.keys(get(cardsAtom)).length);
export const onboardedAtom = atom((get) => get(preferencesAtom).onboarded);
export const planAtom = atom((get) => dayPlan(get(settledAtom), get(nowAtom)));
export const forecastAtom = atom((get) => forecast(get(settledAtom), get(nowAtom)));
export const streakAtom = atom((get) => currentStreak(get(settledAtom), get(nowAtom)));
export const nemesisAtom = atom((get) => nemesisList(get(settledAtom), get(nowAtom).at));
