import type { TFunction } from 'i18next';

import { countryOf } from '@/countries/catalog';
import { describeFlag } from '@/countries/descriptions';
import { designOf } from '@/countries/descriptions/designs';
import { backgroundPhrase } from '@/countries/descriptions/phrases';

import type { DailyAttempt } from './attempt';
import type { Way } from './way';

export function spokenWay(name: string, { km, direction }: Way, t: TFunction): string {
  return t('daily.way', { name, km, direction: t(`daily.direction.${direction}`) });
}

/**
 * What the open tiles show, for someone who cannot see them: the colours, then the background, and from
 * half of the tiles on, when most flags can be told by eye, the whole description.
 */
export function spokenClue({ iso2, guesses }: DailyAttempt, t: TFunction): string {
  switch (guesses.length) {
    case 0:
      return '';
    case 1: {
      const colours = countryOf(iso2).colours.map((colour) => t(`flag.colour.${colour}.name`));
      return t('daily.colourClue', { colours: colours.join(t('flag.comma')) });
    }
    case 2:
      return t('daily.clue', { clue: t('flag.sentence', { phrase: backgroundPhrase(designOf(iso2), t) }) });
    default:
      return t('daily.clue', { clue: describeFlag(iso2, t) });
  }
}
