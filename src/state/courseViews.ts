import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import {
  type CardState,
  type CourseState,
  courseTime,
  currentStreak,
  datedAwards,
  dayPlan,
  flagsPresumed,
  focusOf,
  nemesisList,
  type Outlook,
  outlookOf,
} from '@/features/course';

import { nowAtom } from './clock';
import { courseAtom } from './course';

/** It skips the changes made while questions are on screen, so that the tabs beneath don't redraw for each answer. */
const settledAtom = selectAtom<CourseState, CourseState>(courseAtom, (course, settled) =>
  course.session?.step && settled ? settled : course,
);

export const cardsAtom = atom((get) => get(settledAtom).cards);
export const awardsAtom = atom((get) => datedAwards(get(settledAtom), get(nowAtom)));
export const unannouncedAtom = atom((get) => get(settledAtom).unannounced);
export const paramsAtom = atom((get) => get(settledAtom).params);
export const profileAtom = atom((get) => get(settledAtom).profile);
export const preferencesAtom = atom((get) => get(settledAtom).preferences);
export const checksAtom = atom((get) => get(settledAtom).checks);
export const answerCountAtom = atom((get) => get(settledAtom).tallies.answers);
export const flagsMetAtom = atom((get) => Object.keys(get(cardsAtom)).length);
export const planAtom = atom((get) => dayPlan(get(settledAtom), get(nowAtom)));
export const streakAtom = atom((get) => currentStreak(get(settledAtom), get(nowAtom)));
export const nemesisAtom = atom((get) => nemesisList(get(settledAtom), get(nowAtom)));
export const focusAtom = atom((get) => focusOf(get(settledAtom), get(nowAtom)));
export const flagsPresumedAtom = atom((get) =>
  flagsPresumed(get(settledAtom), courseTime(get(settledAtom), get(nowAtom))),
);
export const outlookAtom = atom((get) => {
  const [course, now] = [get(settledAtom), get(nowAtom)];
  return (card: CardState): Outlook => outlookOf(course, card, now);
});

/** Onboarding lasts until MindScan's result has been left. */
export const onboardedAtom = selectAtom<CourseState, boolean>(courseAtom, ({ session, preferences }, was) =>
  session?.mode === 'scan' && was !== undefined ? was : preferences.onboarded,
);
