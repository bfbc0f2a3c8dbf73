import { useEffect, useState } from 'react';

/** Two screens of rows keep a fling from meeting blank ones. */
const FAR = 1000;
const SETTLE_MS = 250;

/** Only the rows in sight are drawn when a list opens, at each key of a search, and when the search ends. */
export function useDrawDistance(searching: boolean): number {
  const [settled, setSettled] = useState(false);
  if (searching && settled) setSettled(false);
  useEffect(() => {
    if (searching) return;
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [searching]);
  return settled ? FAR : 0;
}
