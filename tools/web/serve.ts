import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** A plain static server on a free loopback port. */
export async function serve(folder: string): Promise<{ url: string; server: Server }> {
  const server = createServer(sirv(folder, { single: true }));
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, server };
}
