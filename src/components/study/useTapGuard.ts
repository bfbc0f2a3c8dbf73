import { useEffect, useState } from 'react';

const GUARD_MS = 250;

/** True just after mounting, when a tap can only be the second half of one meant for the screen before. */
export function useTapGuard(): boolean {
  const [guarded, setGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarded(false), GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return guarded;
}
