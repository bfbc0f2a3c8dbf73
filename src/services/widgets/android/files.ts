import { File, Paths } from 'expo-file-system';

import { defaultSettings } from '@/features/settings/settings';
import { widgetSnapshot } from '@/features/widget/snapshot';
import type { WidgetSnapshot, WidgetState } from '@/features/widget/types';
import { translatorFor } from '@/i18n/translator';
import { deviceLanguageTags } from '@/services/device/languages';

const SNAPSHOT = 'widget-snapshot.json';
const choiceOf = (widgetId: number): string => `widget-${widgetId}.json`;

/** Null if the file is missing or was cut short. The next write mends it. */
function read<T>(name: string): T | null {
  try {
    return JSON.parse(new File(Paths.document, name).textSync());
  } catch {
    return null;
  }
}

function write(name: string, value: object): void {
  new File(Paths.document, name).writeSync(JSON.stringify(value));
}

export function writeSnapshot(snapshot: WidgetSnapshot): void {
  write(SNAPSHOT, snapshot);
}

/** A widget can be placed before the app has ever run; it then starts as a new learner would. */
export function readSnapshot(): WidgetSnapshot {
  const stored = read<WidgetSnapshot>(SNAPSHOT);
  if (stored) return stored;
  const { lang, theme } = defaultSettings(deviceLanguageTags());
  const first = widgetSnapshot({
    at: Date.now(),
    language: lang,
    theme,
    t: translatorFor(lang),
    random: Math.random,
    attempts: [],
    nemesisAt: () => [],
  });
  writeSnapshot(first);
  return first;
}

export function readChoice(widgetId: number): Partial<WidgetState> {
  return read(choiceOf(widgetId)) ?? {};
}

export function saveChoice(widgetId: number, change: Partial<WidgetState>): void {
  write(choiceOf(widgetId), { ...readChoice(widgetId), ...change });
}

export function forgetChoice(widgetId: number): void {
  const file = new File(Paths.document, choiceOf(widgetId));
  if (file.exists) file.delete();
}
