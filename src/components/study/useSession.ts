import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import type { CourseEvent, Study } from '@/features/course';
import { send } from '@/state/course';
import { sessionAtom } from '@/state/session';

/** Opens a session for as long as the screen is mounted. Null until its first step is ready. `start` must not change. */
export function useSession(start: CourseEvent): Study | null {
  useEffect(() => {
    void send(start);
    return () => void send({ type: 'leave' });
  }, [start]);
  return useAtomValue(sessionAtom);
}
