import { type RefObject, useEffect } from 'react';

function sortCells(frame: HTMLElement): void {
  const cells = [...frame.querySelectorAll<HTMLElement>('[style*="position: absolute"]:has(> button)')];
  cells.sort((a, b) => a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft);
  // Moving an element takes its focus away, so the others move around the one that has it.
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const still = Math.max(0, focused);
  cells[still]?.before(...cells.slice(0, still));
  cells[still]?.after(...cells.slice(still + 1));
}

/** The Tab key follows the page's order, which FlashList shuffles as it recycles its cells. */
export function useTabOrder(frame: RefObject<HTMLElement | null>): void {
  useEffect(() => {
    const onKeyDown = ({ key }: KeyboardEvent): void => {
      if (key === 'Tab' && frame.current) sortCells(frame.current);
    };
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [frame]);
}
