import type { TFunction } from 'i18next';

import { COUNTRIES, countryOf } from '@/countries/catalog';
import type { Iso2, Language } from '@/countries/types';
import { attemptFor, isFinished, MAX_GUESSES, type DailyAttempt } from '@/features/daily/attempt';
import { revealedTiles } from '@/features/daily/tiles';
import { linkTo, linkToCountry } from '@/features/links';
import { DAY_MS, isoDate, utcDay } from '@/lib/calendar';
import { type Random, shuffle } from '@/lib/random';

import type { WidgetFlag, WidgetFrame, WidgetSnapshot, WidgetState } from './types';

/** Today and two weeks more. */
const DATED_FRAMES = 15;

/** An iOS widget has little memory and keeps a copy of each frame, so the 195 are dealt out over five days. */
const DECK_SIZE = 39;

export interface WidgetSources extends Pick<WidgetSnapshot, 'language' | 'theme'> {
  at: number;
  t: TFunction;
  random: Random;
  attempts: readonly DailyAttempt[];
  nemesisAt: (at: number) => { iso2: Iso2; misses: number }[];
}

function widgetFlag(iso2: Iso2, language: Language): WidgetFlag {
  const { aspect, names } = countryOf(iso2);
  return { iso2, aspect, outlined: iso2 !== 'NP', name: names[language], link: linkToCountry(iso2) };
}

function dailyStatus(attempt: DailyAttempt, t: TFunction): string {
  if (isFinished(attempt)) return t(attempt.solved ? 'widget.solved' : 'widget.over');
  if (attempt.guesses.length === 0) return t('widget.guess');
  return t('widget.guessesLeft', { left: MAX_GUESSES - attempt.guesses.length });
}

function dailyFace(from: number, title: string, { attempts, t }: WidgetSources): WidgetFrame['daily'] {
  const date = isoDate(utcDay(from));
  // A frame lasts all day, so yesterday's game gets no overtime here.
  const attempt = attemptFor(
    attempts.filter((stored) => stored.date === date),
    from,
  );
  // Others see a home screen too, so a finished game is covered again.
  const tiles = revealedTiles(attempt).map((open) => (open && !isFinished(attempt) ? attempt.iso2 : ''));
  return { title, status: dailyStatus(attempt, t), link: linkTo('daily'), tiles };
}

function nemesisFace(from: number, { nemesisAt, language, t }: WidgetSources): WidgetFrame['nemesis'] {
  const rows = nemesisAt(from).map(({ iso2, misses }) => {
    const flag = widgetFlag(iso2, language);
    return { ...flag, misses, spoken: `${flag.name}. ${t('widget.misses', { misses })}` };
  });
  return {
    title: t('widget.modes.nemesis'),
    emptyText: t('widget.noNemesis'),
    link: linkTo('nemesis'),
    rows,
  };
}

/** One frame for each Daily Flag of the next two weeks, then one without a date that can stay for good. */
export function widgetSnapshot(sources: WidgetSources): WidgetSnapshot {
  const { at, language, theme, t, random } = sources;
  const shuffled = shuffle(COUNTRIES, random);
  const dateFormat = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'short', timeZone: 'UTC' });

  const frames = Array.from({ length: DATED_FRAMES + 1 }, (_, daysOn): WidgetFrame => {
    const from = Math.max(at, (utcDay(at) + daysOn) * DAY_MS);
    const start = (daysOn * DECK_SIZE) % shuffled.length;
    const codes = shuffled.slice(start, start + DECK_SIZE).map(({ iso2 }) => iso2);
    const deck = codes.map((iso2, place) => [
      iso2,
      { ...widgetFlag(iso2, language), next: codes[(place + 1) % codes.length] },
    ]);
    const dated = daysOn < DATED_FRAMES ? ` · ${dateFormat.format(from)}` : '';
    return {
      from,
      mode: 'random',
      currentIso2: codes[0]!,
      random: { nextLabel: t('widget.next'), deck: Object.fromEntries(deck) },
      daily: dailyFace(from, t('widget.modes.daily') + dated, sources),
      nemesis: nemesisFace(from, sources),
    };
  });
  return { language, theme, frames };
}

/** What one widget shows at an instant, given what it has chosen. WidgetKit does the same with a timeline. */
export function frameAt({ frames }: WidgetSnapshot, at: number, chosen: Partial<WidgetState>): WidgetFrame {
  const frame = frames.filter(({ from }) => from <= at).at(-1) ?? frames[0]!;
  const { mode = frame.mode, currentIso2 = frame.currentIso2 } = chosen;
  return { ...frame, mode, currentIso2: currentIso2 in frame.random.deck ? currentIso2 : frame.currentIso2 };
}
