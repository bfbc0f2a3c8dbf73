import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Text } from '@/components/text/Text';
import { startupAtom } from '@/state/startup';

/** Shows the app, or what went wrong in its place. */
export function Faults({ children }: { children: ReactNode }): ReactNode {
  const startup = useAtomValue(startupAtom);
  return startup.status === 'failed' ? <Text>{startup.cause}</Text> : children;
}
