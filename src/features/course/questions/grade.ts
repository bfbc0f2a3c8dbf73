import { countryOf, differOnlyInShade, isIso2 } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';

import { nearestLookAlike } from '../card/confusion';
import type { AnswerLog } from '../learner/log';
import type { Feedback, Question, Reply } from './steps';

export interface Grade {
  correct: boolean;
  /** The country that the learner took the flag for, if they named one. */
  chosen: Iso2 | null;
  /** The chance that this reply would have been right by luck. */
  guess: number;
}

function guessChance(question: Question): number {
  if (question.kind === 'typing') return 0;
  return question.kind === 'swipe' ? 1 / 2 : 1 / question.options.length;
}

/** Null for a reply that this question cannot have. */
export function grade(question: Question, reply: Reply): Grade | null {
  const guess = guessChance(question);
  const { iso2 } = question;
  if ('chosen' in reply && reply.chosen === null) return { correct: false, chosen: null, guess };
  switch (question.kind) {
    case 'swipe':
      if (!('matches' in reply)) return null;
      return {
        correct: reply.matches === (question.claimed === iso2),
        chosen: reply.matches ? question.claimed : null,
        guess,
      };
    case 'continent':
      if (!('continent' in reply)) return null;
      return { correct: reply.continent === countryOf(iso2).continent, chosen: null, guess };
    case 'typing':
      if (!('chosen' in reply) || !reply.chosen || !isIso2(reply.chosen)) return null;
      return {
        correct: reply.chosen === iso2 || differOnlyInShade(iso2, reply.chosen),
        chosen: reply.chosen,
        guess,
      };
    default:
      if (!('chosen' in reply) || !reply.chosen || !question.options.includes(reply.chosen)) return null;
      return { correct: reply.chosen === iso2, chosen: reply.chosen, guess };
  }
}

export function contrastFor({ kind, iso2 }: Question, { correct, chosen }: Grade): Feedback['contrast'] {
  if (chosen !== null && chosen !== iso2) return { iso2: chosen, why: 'chosen' };
  if (correct || kind === 'continent') return null;
  return { iso2: nearestLookAlike(iso2), why: 'lookAlike' };
}

export function shownAs(question: Question): AnswerLog['shownAs'] {
  if (question.kind === 'swipe' || question.kind === 'typing' || question.kind === 'pair')
    return question.kind;
  return question.options.length === 4 ? 'choice4' : 'choice6';
}
