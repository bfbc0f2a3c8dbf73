import type { Iso2 } from '@/countries/types';
import type { Settings } from '@/features/settings/settings';

/** The native widget's name on both platforms. */
export const WIDGET_NAME = 'FlagWidget';

export const WIDGET_MODES = ['random', 'daily', 'nemesis'] as const;
export type WidgetMode = (typeof WIDGET_MODES)[number];

export interface WidgetState {
  mode: WidgetMode;
  /** The flag that Random shows. */
  currentIso2: Iso2;
}

export interface WidgetPicture {
  iso2: Iso2;
  aspect: number;
  outlined: boolean;
}

export interface WidgetFlag extends WidgetPicture {
  name: string;
  link: string;
}

/**
 * All that a widget shows from one instant on, already worded, so that the layouts only draw. Its `mode` and
 * `currentIso2` hold until a widget's configuration or Next says otherwise. iOS cannot store null or undefined.
 */
export interface WidgetFrame extends WidgetState {
  from: number;
  random: { nextLabel: string; deck: Record<Iso2, WidgetFlag & { next: Iso2 }> };
  daily: {
    title: string;
    status: string;
    link: string;
    /** Three by two, in reading order: the flag that shows through each tile, or '' while it is covered. */
    tiles: (Iso2 | '')[];
  };
  nemesis: {
    title: string;
    emptyText: string;
    link: string;
    rows: (WidgetFlag & { misses: number; spoken: string })[];
  };
}

/** What an iOS widget shows, in any mode, before the app has written its first frames. */
export interface WidgetWelcome {
  welcome: { title: string; link: string; rows: WidgetPicture[][] };
}

export interface WidgetSnapshot {
  language: Settings['lang'];
  theme: Settings['theme'];
  /** Oldest first. */
  frames: WidgetFrame[];
}
