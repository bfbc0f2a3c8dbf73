import { BY_FAMILIARITY } from '@/countries/catalog';
import { advance, dayPlan, emptyCourse, newCard } from '@/features/course';
import { DAY_MS, localDay } from '@/lib/calendar';
import { seededRandom } from '@/lib/seeded';

import { playHistory } from './history';
import { rightReply, wrongReplies } from './player';

export const NOON = Date.parse('2027-03-01T12:00:00Z');
export const FLAGS = BY_FAMILIARITY.map(({ iso2 }) => iso2);

export const wrongReply = (step) => wrongReplies(step)[0];
export const dontKnow = () => ({ chosen: null });

/** A flag in review, last answered five days before `NOON` and due at `NOON`. */
export function card(iso2, fields = {}) {
  const at = NOON - 5 * DAY_MS;
  const time = { at, utcOffset: 0, day: localDay({ at, utcOffset: 0 }) };
  const started = newCard(iso2, { stability: 5, difficulty: 3, level: 'choice4' }, time);
  return {
    ...started,
    stage: 'review',
    dueAt: NOON,
    reps: 3,
    lastCorrectStreak: 1,
    learned: true,
    ...fields,
  };
}

/** The fields of a flag that is not due for nine days, and of one that the next right answer masters. */
export const RESTING = { dueAt: NOON + 9 * DAY_MS };
export const RIPE = { stability: 10, lastCorrectStreak: 2 };

export const cardsOf = (flags, fields = {}) => flags.map((iso2) => card(iso2, fields));

function confusionsOf(counts) {
  return Object.fromEntries(Object.entries(counts).map(([pairKey, count]) => [pairKey, { pairKey, count }]));
}

/** Gives scripted replies on any clock, where a `Player` answers from a simulated memory. */
export class Student {
  at = NOON;
  utcOffset = 0;
  log = [];

  constructor({ seed = 1, cards = [], confusions = {}, params = {}, skip = true } = {}) {
    this.random = seededRandom(seed);
    this.state = emptyCourse();
    if (skip) this.send({ type: 'skipScan' });
    for (const [param, value] of Object.entries(params)) this.send({ type: 'setParam', param, value });
    this.state = {
      ...this.state,
      cards: Object.fromEntries(cards.map((each) => [each.iso2, each])),
      confusions: confusionsOf(confusions),
    };
  }

  /** Takes over from a simulated learner's `playHistory`, a day after its last answer. */
  static after(history) {
    const { state, answers } = playHistory(history);
    return Object.assign(new Student(), { state, log: answers, at: answers.at(-1).at + DAY_MS });
  }

  /** Another student in the same state, to try something on. */
  fork(seed = 1) {
    return Object.assign(new Student(), this, { random: seededRandom(seed), log: [...this.log] });
  }

  get now() {
    return { at: this.at, utcOffset: this.utcOffset };
  }

  get plan() {
    return dayPlan(this.state, this.now);
  }

  get step() {
    return this.state.session?.step;
  }

  get summary() {
    return this.state.session.summary;
  }

  send(event) {
    const { state, records } = advance(this.state, event, this.now, this.random);
    this.state = state;
    this.log.push(...records.answers);
    return records;
  }

  wait(days) {
    this.at += days * DAY_MS;
    return this.send({ type: 'tick' });
  }

  answer(reply) {
    this.at += 3000;
    return this.send({ type: 'answer', stepId: this.step.id, reply, ms: 3000 });
  }

  next() {
    return this.send({ type: 'next', stepId: this.step.id });
  }

  /** Opens a session and plays it. */
  play(replyTo = rightReply, { screens, ...event } = {}) {
    this.send({ type: 'startLesson', ...event });
    return this.carryOn(replyTo, screens);
  }

  /** Returns the screens played, each with the states that it was `shownIn` and `leftIn`, and `correct` if it was answered. */
  carryOn(replyTo = rightReply, screens = Infinity) {
    const seen = [];
    while (this.step && seen.length < screens) {
      const { step, state } = this;
      if (step.kind !== 'introduction') this.answer(replyTo(step));
      const correct = this.state.session.feedback?.correct;
      this.send({ type: 'next', stepId: step.id });
      seen.push({ ...step, shownIn: state, leftIn: this.state, correct });
    }
    return seen;
  }

  /** Plays the lessons that the day asks for, and returns their screens. */
  meetGoal(replyTo = rightReply) {
    const seen = [];
    while (!this.plan.done) seen.push(...this.play(replyTo));
    return seen;
  }

  /** Replies that are right with this chance. */
  rightOn(accuracy) {
    return (step) => (this.random() < accuracy ? rightReply(step) : wrongReply(step));
  }

  /** Replies that are right on the given flags and on those in the course. */
  knowing(flags, otherwise = wrongReply) {
    return (step) =>
      flags.includes(step.iso2) || step.iso2 in this.state.cards ? rightReply(step) : otherwise(step);
  }
}

export const flagsOf = (screens) => screens.map(({ iso2 }) => iso2);
export const questionsOf = (screens) => screens.filter(({ correct }) => correct !== undefined);
export const introducedIn = (screens) => flagsOf(screens.filter(({ kind }) => kind === 'introduction'));
export const missing = (iso2) => (step) => (step.iso2 === iso2 ? wrongReply(step) : rightReply(step));

/** The records of an event that stores nothing. */
export const NOTHING = {
  cards: [],
  traces: [],
  answers: [],
  confusions: [],
  mendedPairs: [],
  awards: [],
  documents: {},
};
