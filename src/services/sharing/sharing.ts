import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from './types';

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
    return 'offered';
  },

  async sharePicture(view, { title, fileName }) {
    // The file stays until the app closes: the app it goes to may read it after the sheet is gone.
    const file = await captureRef(view, { format: 'png', result: 'tmpfile', fileName });
    await shareAsync(file, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
    return 'offered';
  },
};
