import { atom } from 'jotai';

import { saveDocuments } from '@/db/repositories/documents';
import { defaultSettings, type Settings } from '@/features/settings/settings';
import { i18n, translatorFor } from '@/i18n/translator';
import { deviceLanguageTags } from '@/services/device/languages';

import { enqueue, persist, saveFaultSetAsideAtom } from './storage';
import { store } from './store';

export const deviceSettings = (): Settings => defaultSettings(deviceLanguageTags());

export const settingsAtom = atom<Settings>(deviceSettings());
export const languageAtom = atom((get) => get(settingsAtom).lang);

/** With nothing stored, the device's language and the defaults. */
export function showSettings(settings: Settings = deviceSettings()): void {
  translatorFor(settings.lang);
  if (i18n.language !== settings.lang) void i18n.changeLanguage(settings.lang);
  store.set(settingsAtom, settings);
}

export function changeSettings(change: Partial<Settings>): Promise<void> {
  // Behind a failing write the learner is about to wait, and should see why.
  store.set(saveFaultSetAsideAtom, false);
  return enqueue(async () => {
    const settings = { ...store.get(settingsAtom), ...change };
    await persist((db) => saveDocuments(db, { settings }));
    showSettings(settings);
  });
}
