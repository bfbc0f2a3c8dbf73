import { countriesIn } from '@/countries/catalog';
import type { Continent } from '@/countries/types';
import { excluding, including } from '@/lib/lists';
import { shuffle } from '@/lib/random';

import type { Course } from '../course';
import { nameAmongSix } from '../questions/questions';
import type { Question } from '../questions/steps';
import type { Context } from '../time';
import { recordAnswer, withActivity } from './answer';
import { newStudy, type Study, type Studying, type StudyRules, withSession, withSummary } from './study';

interface Check extends Study {
  mode: 'check';
  check: Course['checks'][number];
}

/** Carries on with a check of this area that was left, or else begins one. */
export function openCheck(state: Course, area: Continent | null, context: Context): Studying<Check> {
  const flags = countriesIn(area).map(({ iso2 }) => iso2);
  const check = state.checks.find((begun) => begun.area === area) ?? {
    area,
    left: shuffle(flags, context.random),
    missed: [],
  };
  const answered = flags.length - check.left.length;
  const session: Check = { ...newStudy(state, context, flags.length), mode: 'check', check };
  return withSummary(
    { ...state, session },
    { answered, correct: answered - check.missed.length, missed: check.missed },
  );
}

function otherChecks({ checks, session }: Studying<Check>): Course['checks'] {
  return checks.filter(({ area }) => area !== session.check.area);
}

export const checkRules: StudyRules<Check> = {
  nextScreen(state, { random }) {
    const iso2 = state.session.check.left[0];
    if (iso2 === undefined) return undefined;
    const question: Question = state.preferences.typingEnabled
      ? { kind: 'typing', iso2 }
      : nameAmongSix(state, iso2, random);
    return { ...question, isNew: !(iso2 in state.cards) };
  },

  answered(state, answer, context) {
    const { iso2, isNew } = answer.step;
    const { check: before, summary } = state.session;
    const check = { ...before, left: excluding(before.left, iso2), missed: summary.missed };
    const moved = withSession({ ...state, checks: [...otherChecks(state), check] }, { check });
    if (answer.correct || !isNew) return recordAnswer(moved, answer, context);
    return withActivity({ ...moved, wanted: including(state.wanted, iso2) }, answer, context);
  },

  finished: (state) => ({ ...state, checks: otherChecks(state) }),
};
