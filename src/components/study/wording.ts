import type { TFunction } from 'i18next';

import { countryOf } from '@/countries/catalog';
import { closeLookAlikes } from '@/countries/descriptions';
import type { Iso2 } from '@/countries/types';
import type { ChoiceQuestion, Step } from '@/features/course';

/** The line that says what to do. */
export function promptOf(step: Step, t: TFunction): string {
  if (step.scanTask === 'memorise' || step.scanTask === 'speed' || step.scanTask === 'recall') {
    return t(`scan.prompt.${step.scanTask}`);
  }
  return t(`study.prompt.${step.isNew ? 'untaught' : step.kind}`);
}

/** The country whose name the step shows, if it shows one. */
export function namedCountry(step: Step): Iso2 | null {
  if (step.kind === 'swipe') return step.claimed;
  return ['introduction', 'pickFlag', 'pair'].includes(step.kind) ? step.iso2 : null;
}

export function showsFlagOptions(step: Step): step is Step & ChoiceQuestion & { kind: 'pickFlag' | 'pair' } {
  return step.kind === 'pickFlag' || step.kind === 'pair';
}

export type TeachingStep = Extract<Step, { kind: 'introduction' }>;

/** MindScan's flag to keep in mind measures memory unaided, so it comes without a hook. */
export function teaches(step: Step): step is TeachingStep & { scanTask: undefined } {
  return step.kind === 'introduction' && !step.scanTask;
}

/** The flag that an introduction warns of, if the two really look alike. */
export function warnedOf({ iso2, lookAlike }: TeachingStep): Iso2 | null {
  return lookAlike && closeLookAlikes(iso2).includes(lookAlike) ? lookAlike : null;
}

export function continentLine(iso2: Iso2, t: TFunction): string {
  return t('study.continentIs', { continent: t(`continents.${countryOf(iso2).continent}`) });
}
