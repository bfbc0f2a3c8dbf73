import { getDocumentAsync } from 'expo-document-picker';

import type { TextFile } from '@/features/backup/parse';

export async function pickFile(): Promise<TextFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0]?.file ?? null;
}

/** Gives what starts a download, since browsers' share sheets take no JSON files. */
export async function writeJsonFile(name: string, pieces: string[]): Promise<() => Promise<void>> {
  const file = new Blob(pieces, { type: 'application/json' });
  return async () => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  };
}
