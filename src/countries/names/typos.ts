import { distance } from 'fastest-levenshtein';

import { foldWords, soundOf } from './fold';
import { readKanji } from './japanese';
import type { Spelling } from './spellings';

export interface NearMiss {
  spelling: Spelling;
  /** In wrong letters. */
  cost: number;
}

/** What all the sound-alike letters of a text cost together: less than one wrong letter. */
const BY_EAR = 0.5;

function allowedTypos(length: number): number {
  if (length < 4) return 0;
  if (length < 8) return 1;
  return length < 18 ? 2 : 3;
}

function isOneSwap(a: string, b: string): boolean {
  let at = 0;
  while (a[at] === b[at]) at++;
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}

/** The letters added, dropped or changed, where a lone swap of neighbours counts once; Infinity if too many. */
function typos(typed: string, name: string, allowed: number): number {
  if (Math.abs(typed.length - name.length) > allowed) return Infinity;
  const edits = distance(typed, name);
  const count = edits === 2 && isOneSwap(typed, name) ? 1 : edits;
  return count <= allowed ? count : Infinity;
}

/** The spellings that a folded text could be a slip for, whole or in their beginning. */
export function nearMisses(typed: string, spellings: Spelling[], part: 'whole' | 'beginning'): NearMiss[] {
  const text = foldWords(readKanji(typed)).join('');
  const sound = soundOf(text);
  const whole = part === 'whole';
  const misses: NearMiss[] = [];
  // One or two sounds begin too many names to mean any.
  if (!whole && sound.length < 3) return misses;
  for (const spelling of spellings) {
    if (spelling.sound === null) continue;
    const name = whole ? spelling.text : spelling.text.slice(0, text.length);
    const nameSound = whole ? spelling.sound : spelling.sound.slice(0, sound.length);
    const cost = Math.min(
      typos(text, name, allowedTypos(name.length)),
      typos(sound, nameSound, allowedTypos(nameSound.length)) + BY_EAR,
    );
    if (cost < Infinity) misses.push({ spelling, cost });
  }
  return misses;
}
