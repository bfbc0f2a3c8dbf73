import { type RefObject, useEffect, useRef, useState } from 'react';

/** Keeps Tab inside a layer, closes it on Escape, and then hands the focus back. */
export function useModalLayer(close: () => void): RefObject<HTMLElement | null> {
  const layer = useRef<HTMLElement>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') close();
      if (event.key !== 'Tab' || !layer.current) return;
      event.preventDefault();
      const stops = [...layer.current.querySelectorAll<HTMLElement>('[tabindex="0"]')];
      if (event.shiftKey) stops.reverse();
      stops[(stops.findIndex((stop) => stop === document.activeElement) + 1) % stops.length]?.focus();
    };
    document.addEventListener('keydown', onKey, true);
    return () => {
      document.removeEventListener('keydown', onKey, true);
      opener?.focus();
    };
  }, [close, opener]);
  return layer;
}
