// Exports the web app with a service worker that caches all of it, so that it opens with the network off.
// With --stand-ins it makes the test build, which has the stand-ins for tips and reminders.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateSW } from 'workbox-build';

const REGISTER = `<script>addEventListener('load', () => navigator.serviceWorker.register('/sw.js'))</script>`;

async function build(standIns: boolean): Promise<void> {
  const folder = standIns ? '.build/web-test' : 'dist';
  execFileSync('expo', ['export', '--platform', 'web', '--output-dir', folder], {
    stdio: ['ignore', 2, 2],
    env: { ...process.env, STAND_INS: standIns ? '1' : '0' },
  });
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${REGISTER}</body>`));
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // By default it skips node_modules, where the fonts and SQLite are exported to.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    swDest: join(folder, 'sw.js'),
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

void build(process.argv.includes('--stand-ins'));
