import type { TFunction } from 'i18next';

import type { Iso2 } from '@/countries/types';
import type { ChoiceQuestion, Step } from '@/features/course';

/** The line that says what to do. */
export function promptOf(step: Step, t: TFunction): string {
  if (step.scanTask === 'memorise' || step.scanTask === 'speed' || step.scanTask === 'recall') {
    return t(`scan.prompt.${step.scanTask}`);
  }
  return t(`study.prompt.${step.kind}`);
}

/** The country whose name the step shows, if it shows one. */
export function namedCountry(step: Step): Iso2 | null {
  if (step.kind === 'swipe') return step.claimed;
  return ['introduction', 'pickFlag', 'pair'].includes(step.kind) ? step.iso2 : null;
}

export function showsFlagOptions(step: Step): step is Step & ChoiceQuestion & { kind: 'pickFlag' | 'pair' } {
  return step.kind === 'pickFlag' || step.kind === 'pair';
}
