// Everything that `npm test` runs, quickest first. It stops at the first failure.
import { spawnSync } from 'node:child_process';

const STEPS = [
  'prettier --check .',
  'tsc --noEmit',
  'eslint --max-warnings 0 .',
  'depcruise src tools e2e',
  'knip',
  'jest --maxWorkers=100%',
  'tsx tools/native/check.ts',
  'tsx tools/web/build.ts',
  'tsx tools/web/build.ts --stand-ins',
  'playwright test',
];

for (const step of STEPS) {
  console.log(`\n> ${step}`);
  const { status } = spawnSync(step, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
