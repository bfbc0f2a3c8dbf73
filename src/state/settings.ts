import { atom } from 'jotai';

import { saveDocuments } from '@/db/repositories/documents';
import { defaultSettings, type Settings } from '@/features/settings/settings';
import { i18n, translatorFor } from '@/i18n/translator';
import { deviceLanguageTags } from '@/services/device/languages';

import { enqueue, persist } from './storage';
import { store } from './store';

export const settingsAtom = atom<Settings>(defaultSettings(deviceLanguageTags()));
export const languageAtom = atom((get) => get(settingsAtom).lang);

/** With nothing stored, the device's language and the defaults. */
export function showSettings(settings: Settings = defaultSettings(deviceLanguageTags())): void {
  translatorFor(settings.lang);
  if (i18n.language !== settings.lang) void i18n.changeLanguage(settings.lang);
  store.set(settingsAtom, settings);
}

export function changeSettings(change: Partial<Settings>): Promise<void> {
  return enqueue(async () => {
    const settings = { ...store.get(settingsAtom), ...change };
    await persist((db) => saveDocuments(db, { settings }));
    showSettings(settings);
  });
}
