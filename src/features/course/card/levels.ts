import { type CardState, type Level, LEVELS } from './card';

const RIGHT_TO_RISE = 3;
const MISSES_TO_FALL = 2;

/** The level that a flag is asked at: typing only while it is switched on. */
export function askedLevel(level: Level, typingEnabled: boolean): Level {
  return level === 'typing' && !typingEnabled ? 'choice6' : level;
}

/** A flag that has earned the typing level waits among six, with its run, until typing is switched on. */
export function awaitsTyping({ level, levelStreak }: CardState): boolean {
  return level === 'choice6' && levelStreak >= RIGHT_TO_RISE;
}

export function atLevel(card: CardState, level: Level): CardState {
  return { ...card, level, levelStreak: 0, levelMisses: 0 };
}

export function levelled(card: CardState, correct: boolean, typingEnabled: boolean): CardState {
  const levelStreak = correct ? card.levelStreak + 1 : 0;
  const levelMisses = levelStreak >= RIGHT_TO_RISE ? 0 : card.levelMisses + Number(!correct);
  const counted = { ...card, levelStreak, levelMisses };
  const rung = LEVELS.indexOf(askedLevel(card.level, typingEnabled));
  if (levelMisses >= MISSES_TO_FALL) return atLevel(card, LEVELS[rung - 1] ?? card.level);
  const higher = levelStreak >= RIGHT_TO_RISE ? LEVELS[rung + 1] : undefined;
  return higher && higher === askedLevel(higher, typingEnabled) ? atLevel(card, higher) : counted;
}
