import { Children, type ReactNode } from 'react';

import { type Room, useCountInSight } from './useCountInSight';
import { useSettled } from './useSettled';

/** Draws the children that can be in sight, and the others after the first frame. */
export function InSightFirst({ room, children }: { room: Room; children: ReactNode }): ReactNode {
  const inSight = useCountInSight(room);
  return Children.toArray(children).slice(0, useSettled() ? undefined : inSight);
}
