import { clearInitialURL } from 'expo-linking';

import { send } from '@/state/course';
import { tipSheetOpenAtom } from '@/state/overlays';
import { store } from '@/state/store';

/** Ends whatever is open, so that the app can be mounted anew on its first screen. */
export function leaveScreens(): Promise<void> {
  // The link that opened the app would be followed again, perhaps to the same screen.
  clearInitialURL();
  store.set(tipSheetOpenAtom, false);
  return send({ type: 'leave' });
}
