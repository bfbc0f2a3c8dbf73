import { countryOf, differOnlyInShade, isIso2 } from '@/countries/catalog';
import type { Iso2 } from '@/countries/types';

import { nearestLookAlike } from '../card/confusion';
import type { AnswerLog } from '../learner/log';
import type { Feedback, Introduction, Question, Reply } from './steps';

export interface Grade {
  correct: boolean;
  /** The country that the learner took the flag for, if they named one. */
  chosen: Iso2 | null;
  gaveUp?: boolean;
}

/** Null for a reply that this question cannot have. */
export function grade(question: Question, reply: Reply): Grade | null {
  const { iso2 } = question;
  if ('chosen' in reply && reply.chosen === null) return { correct: false, chosen: null, gaveUp: true };
  switch (question.kind) {
    case 'swipe':
      if (!('matches' in reply)) return null;
      return {
        correct: reply.matches === (question.claimed === iso2),
        chosen: reply.matches ? question.claimed : null,
      };
    case 'continent':
      if (!('continent' in reply)) return null;
      return { correct: reply.continent === countryOf(iso2).continent, chosen: null };
    case 'typing':
      if (!('chosen' in reply) || !reply.chosen || !isIso2(reply.chosen)) return null;
      return {
        correct: reply.chosen === iso2 || differOnlyInShade(iso2, reply.chosen),
        chosen: reply.chosen,
      };
    default:
      if (!('chosen' in reply) || !reply.chosen || !question.options.includes(reply.chosen)) return null;
      return { correct: reply.chosen === iso2, chosen: reply.chosen };
  }
}

function contrastFor({ kind, iso2 }: Question, { correct, chosen }: Grade): Feedback['contrast'] {
  if (chosen !== null && chosen !== iso2) return { iso2: chosen, why: 'chosen' };
  if (correct || kind === 'continent') return null;
  return { iso2: nearestLookAlike(iso2), why: 'lookAlike' };
}

export function feedbackFor(question: Question, reply: Reply, result: Grade): Feedback {
  return { reply, correct: result.correct, contrast: contrastFor(question, result) };
}

/** What the log keeps of a screen. */
export function shapeOf(
  screen: Question | Introduction,
): Pick<AnswerLog, 'shownAs' | 'options' | 'direction'> {
  switch (screen.kind) {
    case 'introduction':
    case 'typing':
      return { shownAs: screen.kind, options: '', direction: 'name' };
    case 'swipe':
      return { shownAs: screen.kind, options: screen.claimed, direction: 'name' };
    case 'continent':
      return { shownAs: screen.kind, options: screen.options.join(' '), direction: 'name' };
    case 'pair':
      return { shownAs: screen.kind, options: screen.options.join(' '), direction: 'flag' };
    default:
      return {
        shownAs: screen.options.length === 4 ? 'choice4' : 'choice6',
        options: screen.options.join(' '),
        direction: screen.kind === 'pickFlag' ? 'flag' : 'name',
      };
  }
}
