/** Runs in a page of the app's site while the app is closed, and overwrites bytes of its database. */
export async function writeIntoDatabase([position, base64]: readonly [number, string]): Promise<void> {
  // Each pooled file begins with 4,096 bytes that name the database in it.
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    if (handle.kind !== 'file') continue;
    const name = await (await handle.getFile()).slice(0, 512).text();
    if (!name.startsWith('/flag-learning.db\0')) continue;
    const stream = await handle.createWritable({ keepExistingData: true });
    const data = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    await stream.write({ type: 'write', position: 4096 + position, data });
    await stream.close();
  }
}
