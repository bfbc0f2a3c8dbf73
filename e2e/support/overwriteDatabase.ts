import { expect } from '@playwright/test';

/** Closes the app, and overwrites bytes of its database where the browser keeps it. */
export async function overwriteDatabase(app, at, bytes) {
  await app.page.goto('/metadata.json');
  const overwrite = async ([position, data]) => {
    // Each pooled file begins with 4,096 bytes that name the database in it.
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      const name = await (await handle.getFile()).slice(0, 512).text();
      if (!name.startsWith('/flag-learning.db\0')) continue;
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position: 4096 + position, data: new Uint8Array(data) });
      await stream.close();
    }
  };
  await expect(() => app.page.evaluate(overwrite, [at, bytes])).toPass();
  await app.page.goto('/');
}
