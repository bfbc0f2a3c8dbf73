import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from '@/features/backup/parse';

/** `File.slice` would read the whole file for each piece. */
async function readPiece(file: File, from: number, to: number): Promise<string> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = from;
    return new TextDecoder().decode(await handle.readBytes(Math.min(to, file.size) - from));
  } finally {
    handle.close();
  }
}

/** Null if the user cancels. Any type is offered: mail and chat apps often lose a JSON file's. */
export async function pickFile(): Promise<TextFile | null> {
  const { assets } = await getDocumentAsync();
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  return { size: file.size, slice: (from, to) => ({ text: () => readPiece(file, from, to) }) };
}

/** Gives what opens the share sheet. The file stays in the cache, since the receiving app may read it later. */
export async function writeJsonFile(name: string, pieces: string[]): Promise<() => Promise<void>> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  try {
    for (const piece of pieces) await file.write(piece, { append: true });
  } catch (error) {
    // Half a file would hold on to the last of a full disk.
    file.delete();
    throw error;
  }
  return () => shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
