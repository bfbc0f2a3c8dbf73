import { captureRef } from 'react-native-view-shot';

import type { Sharing } from './types';

/** False where the browser has no share sheet, or refuses to open it. Closing the sheet is no failure. */
async function offer(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export const sharing: Sharing = {
  async shareText(text) {
    if (await offer({ text })) return 'offered';
    await navigator.clipboard.writeText(text);
    return 'copied';
  },

  async sharePicture(view, { title, fileName }) {
    const href = await captureRef(view, { format: 'png', result: 'data-uri' });
    const file = new File([await (await fetch(href)).blob()], `${fileName}.png`, { type: 'image/png' });
    if (await offer({ title, files: [file] })) return 'offered';
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    return 'downloaded';
  },
};
