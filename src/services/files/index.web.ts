import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile(): Promise<Pick<Blob, 'size' | 'text'> | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0]?.file ?? null;
}

/** A download, since browsers' share sheets take no JSON files. */
export async function sendJsonFile(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
