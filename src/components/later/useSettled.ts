import { startTransition, useEffect, useState } from 'react';

/** Long enough for a screen's pictures to appear, and shorter than anyone takes to start scrolling. */
const SETTLE_MS = 150;

/** False until the first frame has been shown, and again while `busy`. What it brings in is drawn in the background. */
export function useSettled(busy = false): boolean {
  const [settled, setSettled] = useState(false);
  if (busy && settled) setSettled(false);
  useEffect(() => {
    if (busy) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setSettled(true)), SETTLE_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [busy]);
  return settled;
}
