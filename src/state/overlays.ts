import { atom } from 'jotai';

import { store } from './store';

export const tipSheetOpenAtom = atom(false);

export const toastAtom = atom<{ message: string } | null>(null);

export function showToast(message: string): void {
  store.set(toastAtom, { message });
}
