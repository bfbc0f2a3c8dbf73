import { pick } from '@/features/random/random';

import { isNearMastery } from './card';
import { twinOf } from './confusion';
import { nemesisList } from './nemesis';
import { choiceQuestion } from './questions';
import type { Question } from './session';
import { emptySession, type Context, type CourseState, type InSession } from './state';

export function openFix(state: CourseState, { at }: Context): InSession {
  const drill = nemesisList(state, at).map(({ iso2 }) => iso2);
  return { ...state, session: { ...emptySession('fix', null), drill } };
}

/** Every flag once in each round, in a new order, and against its twin. */
export function nextFixScreen(state: InSession, { random }: Context): Question | undefined {
  const { drill, shown } = state.session;
  const round = shown.slice(shown.length - (shown.length % drill.length));
  const waiting = drill.filter((iso2) => !round.includes(iso2));
  const rested = waiting.filter((iso2) => iso2 !== shown.at(-1));
  const iso2 = pick(rested.length > 0 ? rested : waiting, random);
  const card = iso2 === undefined ? undefined : state.cards[iso2];
  if (!card) return undefined;
  const size = isNearMastery(card) || card.level === 'choice6' || card.level === 'typing' ? 6 : 4;
  return choiceQuestion(state, card.iso2, size, random, twinOf(state, card.iso2));
}
