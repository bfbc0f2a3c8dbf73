import type { Iso2 } from '@/countries/types';
import { pick } from '@/lib/random';

import { twinOf } from '../card/confusion';
import { isNearMastery } from '../card/mastery';
import { nemesisList } from '../card/nemesis';
import type { Course } from '../course';
import { choiceQuestion } from '../questions/questions';
import type { Question } from '../questions/steps';
import type { Context } from '../time';
import { recordAnswer } from './answer';
import { newStudy, type Study, type Studying, type StudyRules } from './study';

interface Fix extends Study {
  mode: 'fix';
  drill: Iso2[];
}

export type InFix = Studying<Fix>;

export function openFix(state: Course, { at }: Context): InFix {
  const drill = nemesisList(state, at).map(({ iso2 }) => iso2);
  return { ...state, session: { ...newStudy(null), mode: 'fix', drill } };
}

/** Every flag once in each round, in a new order, and against its twin. */
function nextFixScreen(state: InFix, { random }: Context): Question | undefined {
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

export const fixRules: StudyRules<Fix> = { nextScreen: nextFixScreen, answered: recordAnswer };
