import type { WidgetSnapshot } from '@/features/widget/types';

/** Null here, on the web, which has no widgets. See index.ios.ts and index.android.ts. */
export const publishWidgets: ((snapshot: WidgetSnapshot) => Promise<void>) | null = null;

/** Only Android calls back into the app's code. */
export function registerWidgets(): void {}
