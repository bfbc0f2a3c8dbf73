import { atom, useAtomValue } from 'jotai';
import { useEffect } from 'react';

import type { CourseEvent, Study } from '@/features/course';
import { send } from '@/state/course';
import { sessionAtom } from '@/state/courseViews';

/** Opens a session for as long as the screen is mounted. Null until its first step is ready. `start` must not change. */
export function useSession(start: CourseEvent): Study | null {
  useEffect(() => {
    void send(start);
    return () => void send({ type: 'leave' });
  }, [start]);
  return useAtomValue(sessionAtom);
}

/** Whether the feedback stays until Continue. */
export function awaitsContinue({ feedback }: Study): boolean {
  return feedback !== null && (!feedback.correct || feedback.contrast !== null);
}

/** A right answer is showing. Only the parts that turn mint read it, so that little else is redrawn before they do. */
export const flashingAtom = atom((get) => {
  const session = get(sessionAtom);
  return session?.feedback != null && !awaitsContinue(session);
});
