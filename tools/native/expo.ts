import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');
export const SCRATCH = join(ROOT, '.build/native');

/** Runs one of Expo's commands as for a release, and returns what it printed. A failure shows all of it. */
export function runExpo(command: 'cli' | 'autolinking', args: string[], cwd: string): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args], {
    cwd,
    env: { ...process.env, CI: '1', STAND_INS: undefined },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
