import type { Settings } from '@/features/settings/settings';

const DEFAULT_FONT_PX = 16;

/** The browser's font size setting stands in for the phone's text size. */
export function readTextScale(): number {
  return Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;
}

export function dressShell({ lang }: Settings, pageColour: string): void {
  document.documentElement.lang = lang;
  document.body.style.backgroundColor = pageColour;
}
