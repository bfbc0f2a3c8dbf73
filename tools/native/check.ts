// Checks all of the phone builds that needs neither Xcode nor the Android SDK.
import { cpSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { checkAndroidProject } from './android';
import { checkBundles } from './bundles';
import { ROOT, runExpo, SCRATCH } from './expo';
import { checkIosProject } from './ios';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'plugins', 'src'];

async function main(): Promise<void> {
  // Prebuild rewrites package.json, so it gets a copy. After a failure the copy stays, to be looked at.
  rmSync(SCRATCH, { recursive: true, force: true });
  for (const input of PREBUILD_INPUTS) cpSync(join(ROOT, input), join(SCRATCH, input), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(SCRATCH, 'node_modules'), 'junction');
  runExpo('cli', ['prebuild', '--no-install'], SCRATCH);

  await checkAndroidProject(join(SCRATCH, 'android'));
  checkIosProject(SCRATCH);
  console.log('The generated Android and iOS projects are as expected.');

  checkBundles();
  rmSync(SCRATCH, { recursive: true });
}

void main();
