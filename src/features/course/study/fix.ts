import type { Iso2 } from '@/countries/types';
import { excluding } from '@/lib/lists';
import { pick } from '@/lib/random';

import { twinOf } from '../card/confusion';
import { couldBeMastered } from '../card/mastery';
import type { Course } from '../course';
import { nemesisList } from '../day/nemesis';
import { choiceQuestion, nameAmongSix } from '../questions/questions';
import type { Question } from '../questions/steps';
import type { Context } from '../time';
import { recordAnswer } from './answer';
import { newStudy, type Study, type Studying, type StudyRules } from './study';

interface Fix extends Study {
  mode: 'fix';
  drill: Iso2[];
}

export function openFix(state: Course, context: Context): Studying<Fix> {
  const drill = nemesisList(state, context.device).map(({ iso2 }) => iso2);
  return { ...state, session: { ...newStudy(state, context, null), mode: 'fix', drill } };
}

/** Every flag once in each round, in a new order, and against its twin. */
function nextScreen(state: Studying<Fix>, context: Context): Question | undefined {
  const { drill, shown } = state.session;
  const round = shown.slice(shown.length - (shown.length % drill.length));
  const waiting = drill.filter((iso2) => !round.includes(iso2));
  const rested = excluding(waiting, shown.at(-1) ?? '');
  const card = state.cards[pick(rested.length > 0 ? rested : waiting, context.random) ?? ''];
  if (!card) return undefined;
  const against = twinOf(state, card.iso2);
  if (couldBeMastered(card, context)) return nameAmongSix(state, card.iso2, context.random, against);
  const size = card.level === 'choice6' || card.level === 'typing' ? 6 : 4;
  return choiceQuestion(state, card.iso2, { size, against }, context.random);
}

export const fixRules: StudyRules<Fix> = { nextScreen, answered: recordAnswer };
