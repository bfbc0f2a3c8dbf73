import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, runExpo, SCRATCH } from './expo';

const MAX_BYTECODE_MB = 6;
const STAND_INS = /recordingReminders|pretendTips/;

/** A file that only this platform's bundle has, to prove that its list of sources is the real one. */
const LANDMARKS = {
  android: 'src/services/widgets/android/faces.tsx',
  ios: 'src/services/widgets/ios/FlagWidget.tsx',
  web: 'src/services/tips/index.web.ts',
};

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function sourcesOf({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(({ map }) => sourcesOf(map))];
}

/** Exports the three released bundles. The phones' also catch imports that only the web accepts. */
export function checkBundles(): void {
  const output = join(SCRATCH, 'bundles');
  runExpo('cli', ['export', '--platform', 'all', '--source-maps', '--output-dir', output], ROOT);

  for (const [platform, landmark] of Object.entries(LANDMARKS)) {
    const files = (pattern: string): string[] => globSync(join(output, '_expo/static/js', platform, pattern));
    const sources = files('*.map').flatMap((map) => sourcesOf(JSON.parse(readFileSync(map, 'utf8'))));
    assert.ok(
      sources.some((source) => source.endsWith(landmark)),
      `The ${platform} bundle lacks ${landmark}`,
    );
    assert.deepEqual(
      sources.filter((source) => STAND_INS.test(source)),
      [],
      `Stand-ins in the ${platform} bundle`,
    );
    if (platform === 'web') continue;

    const [bytecode] = files('*.hbc');
    assert.ok(bytecode, `The ${platform} export has no bytecode`);
    const megabytes = statSync(bytecode).size / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode`);
    assert.ok(megabytes <= MAX_BYTECODE_MB, `The ${platform} bundle is over ${MAX_BYTECODE_MB} MB`);
  }
}
