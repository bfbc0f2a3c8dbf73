import type { Iso2 } from '@/countries/types';
import type { CardState } from '@/features/course';
import { DAY_MS } from '@/lib/calendar';

import type { OldAnswer, OldCard, OldCourse } from './format1';
import { dayOf, type Timeline } from './timeline';

const MISSES_KEPT_MS = 30 * DAY_MS;

/** What the log says of one flag, with the timeline's times. */
interface History {
  answers: Pick<OldAnswer, 'at' | 'correct' | 'shownAs'>[];
  /** It was last named then, as the answer or as the country that another flag was taken for. */
  namedAt: number;
}

function historiesOf(answers: OldAnswer[], { times }: Timeline): Map<Iso2, History> {
  const histories = new Map<Iso2, History>();
  const named = (iso2: Iso2, at: number): History => {
    const history = histories.get(iso2) ?? { answers: [], namedAt: at };
    history.namedAt = at;
    histories.set(iso2, history);
    return history;
  };
  answers.forEach(({ iso2, chosenIso2, correct, shownAs }, place) => {
    const at = times[place]!;
    named(iso2, at).answers.push({ at, correct, shownAs });
    if (chosenIso2) named(chosenIso2, at);
  });
  return histories;
}

/** A card that a wrong clock has moved goes back to its last answer, and keeps its gap. */
function onTimeline(card: OldCard, answers: History['answers'], { clock }: Timeline): OldCard {
  // Damage may have left only a part of its log, which proves nothing.
  const whole = answers.length === card.reps ? answers : [];
  const [first, last] = [whole[0]?.at ?? -Infinity, whole.at(-1)?.at ?? clock.at];
  const missedAt = card.missedAt.map((at) => Math.min(at, last));
  if (card.scheduledAt >= first && card.scheduledAt <= last) return { ...card, missedAt };
  const misses = whole.filter(({ at, correct }) => !correct && last - at < MISSES_KEPT_MS);
  return {
    ...card,
    scheduledAt: last,
    dueAt: last + card.dueAt - card.scheduledAt,
    missedAt: whole.length > 0 ? misses.map(({ at }) => at) : missedAt,
  };
}

/** Format 1 began this count again at three, where format 2 lets it stand and offers typing. */
function runAmongSix({ lastCorrectStreak }: OldCard, answers: History['answers']): number {
  const running = answers.slice(Math.max(0, answers.length - lastCorrectStreak));
  return running.filter(({ correct, shownAs }) => correct && shownAs === 'choice6').length;
}

function upgradeCard(old: OldCard, history: History | undefined, timeline: Timeline): CardState {
  const answers = history?.answers ?? [];
  const { scheduledAt, ...card } = onTimeline(old, answers, timeline);
  const { day } = timeline.clock;
  const lastAt = Math.max(scheduledAt, answers.at(-1)?.at ?? scheduledAt);
  const grown = answers.filter(({ at, correct }) => correct && at <= scheduledAt).at(-1);
  return {
    ...card,
    levelStreak: Math.max(card.levelStreak, card.level === 'choice6' ? runAmongSix(old, answers) : 0),
    firstSeenDay: Math.min(card.firstSeenDay, day),
    lastNamedDay: dayOf(timeline, Math.max(lastAt, history?.namedAt ?? lastAt)),
    lastAnswerDay: card.reps > 0 ? dayOf(timeline, lastAt) : null,
    lastGrowthDay: grown ? dayOf(timeline, grown.at) : null,
    lastLapseDay: card.lastLapseDay === null ? null : Math.min(card.lastLapseDay, day),
  };
}

export function upgradeCards({ cards, answers }: OldCourse, timeline: Timeline): CardState[] {
  const histories = historiesOf(answers, timeline);
  return cards.map((card) => upgradeCard(card, histories.get(card.iso2), timeline));
}
