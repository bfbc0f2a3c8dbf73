// Reads a step as a learner would: from the pictures and the names on screen.
import { COUNTRIES } from '@/countries/catalog';
import type { Language } from '@/countries/types';

interface SeenStep {
  kind: string;
  flag?: string;
  name?: string;
  /** A flag's code, or a button's text. */
  options: string[];
}

export interface SolvedStep extends SeenStep {
  /** The flag that is asked or introduced, and the place of the right option. */
  iso2?: string;
  right: number;
}

/** Runs in the page, so it uses nothing from outside itself. Null when no step is showing. */
export function seeStep(): SeenStep | null {
  const steps = [...document.querySelectorAll<HTMLElement>('[data-testid^="step-"]')];
  const step = steps.find((element) => element.checkVisibility());
  if (!step) return null;
  const flagIn = (element: Element): string | undefined =>
    element
      .querySelector('img')
      ?.src.match(/\/([a-z]{2})\.[^/]*webp/)?.[1]
      ?.toUpperCase();
  return {
    kind: step.dataset.testid!.slice('step-'.length),
    flag: flagIn(step),
    name: step.querySelector('[data-testid="named-country"]')?.textContent,
    options: [...step.querySelectorAll('[data-testid="answer"]')].map(
      (one) => flagIn(one) ?? one.textContent,
    ),
  };
}

export function solveStep(seen: SeenStep, language: Language): SolvedStep {
  const { kind, flag, name, options } = seen;
  const countryNamed = (text?: string): string | undefined =>
    COUNTRIES.find(({ names }) => names[language] === text)?.iso2;
  const iso2 = kind === 'pickFlag' || kind === 'pair' ? countryNamed(name) : flag;
  if (kind === 'swipe') return { ...seen, iso2, right: Number(countryNamed(name) === flag) };
  return { ...seen, iso2, right: options.findIndex((option) => (countryNamed(option) ?? option) === iso2) };
}
