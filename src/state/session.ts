import { atom } from 'jotai';

import type { Feedback, Study } from '@/features/course';

/** The course's session, apart from the rest of it so that it can be drawn first. */
export const sessionAtom = atom<Study | null>(null);

/** A right answer is showing. Only the parts that turn mint read it, so that nothing else is redrawn before they do. */
export const flashingAtom = atom(false);

/** Whether the feedback moves on by itself. Any other stays until Continue. */
export function isFlash(feedback?: Feedback | null): boolean {
  return feedback?.correct === true && feedback.contrast === null;
}

export function awaitsContinue({ feedback }: Study): boolean {
  return feedback !== null && !isFlash(feedback);
}
