import { useEffect, useRef, useState } from 'react';

const TICK_MS = 200;

/** Whole seconds left. Time passes only while `running`. */
export function useCountdown(seconds: number, running: boolean): number {
  const [left, setLeft] = useState(seconds);
  const spentMs = useRef(0);
  useEffect(() => {
    if (!running) return;
    const startedAt = performance.now() - spentMs.current;
    const timer = setInterval(() => {
      spentMs.current = performance.now() - startedAt;
      setLeft(Math.max(0, Math.ceil(seconds - spentMs.current / 1000)));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [seconds, running]);
  return left;
}
