import { type CardState, type Level, LEVELS } from './card';

const RIGHT_TO_RISE = 3;
const MISSES_TO_FALL = 2;

/** The level that a flag is asked at: typing only while it is switched on. */
export function askedLevel(level: Level, typingEnabled: boolean): Level {
  return level === 'typing' && !typingEnabled ? 'choice6' : level;
}

export function levelled(card: CardState, correct: boolean, typingEnabled: boolean): CardState {
  const levelStreak = correct ? card.levelStreak + 1 : 0;
  const levelMisses = card.levelMisses + (correct ? 0 : 1);
  if (levelStreak < RIGHT_TO_RISE && levelMisses < MISSES_TO_FALL)
    return { ...card, levelStreak, levelMisses };
  const current = askedLevel(card.level, typingEnabled);
  const level = LEVELS[LEVELS.indexOf(current) + (correct ? 1 : -1)] ?? current;
  return { ...card, level: askedLevel(level, typingEnabled), levelStreak: 0, levelMisses: 0 };
}
