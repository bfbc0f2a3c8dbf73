import * as v from 'valibot';

import { type Language, LANGUAGES } from '@/countries/types';

export const THEMES = ['system', 'light', 'dark'] as const;

export const SettingsSchema = v.object({
  lang: v.picklist(LANGUAGES),
  theme: v.picklist(THEMES),
  reminderOn: v.boolean(),
  /** HH:mm, local. */
  reminderTime: v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/)),
  comebackOn: v.boolean(),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

/** `deviceTags` are the device's language tags, most wanted first. */
export function defaultSettings(deviceTags: readonly string[]): Settings {
  const spoken = deviceTags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]);
  const lang = spoken.find((code): code is Language => v.is(SettingsSchema.entries.lang, code)) ?? 'en';
  return { lang, theme: 'system', reminderOn: false, reminderTime: '18:00', comebackOn: false };
}
