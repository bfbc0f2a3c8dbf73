import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Null if the user cancels. Any type is offered: mail and chat apps often lose a JSON file's. */
export async function pickFile(): Promise<Pick<Blob, 'size' | 'text'> | null> {
  const { assets } = await getDocumentAsync();
  return assets?.[0] ? new File(assets[0].uri) : null;
}

/** Opens the share sheet. The file stays in the cache, since the receiving app may read it later. */
export async function sendJsonFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
