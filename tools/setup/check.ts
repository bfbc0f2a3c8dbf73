// Everything that `npm test` runs. It takes no new step after a failure.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

const CHECKS = [
  'prettier --check .',
  'tsc --noEmit',
  'eslint --max-warnings 0 .',
  'depcruise src tools e2e',
  'knip',
  'jest --maxWorkers=100%',
];
const WEB_BUILDS = ['tsx tools/web/build.ts', 'tsx tools/web/build.ts --stand-ins'];

/** A step that runs beside another prints all of its output at its end. */
async function run(steps: string[], stdio: 'inherit' | 'pipe'): Promise<void> {
  for (const step of steps) {
    if (process.exitCode) return;
    if (stdio === 'inherit') console.log(`\n> ${step}`);
    const child = spawn(step, { shell: true, stdio });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream?.setEncoding('utf8').on('data', (text) => (output += text));
    const [status] = await once(child, 'close');
    if (stdio === 'pipe') console.log(`\n> ${step}\n${output}`);
    if (status === 0) continue;
    console.error(`\nFailed: ${step}`);
    process.exitCode = 1;
  }
}

// On a small machine a build keeps only one core busy, so the builds run beside the rest.
const webBuilt = run(WEB_BUILDS, 'pipe');
void webBuilt.then(() => run(['tsx tools/native/check.ts'], 'pipe'));
void Promise.all([run(CHECKS, 'inherit'), webBuilt]).then(() => run(['playwright test'], 'inherit'));
