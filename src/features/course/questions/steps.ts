import type { Continent, Iso2 } from '@/countries/types';

/** "Is this flag (`iso2`) the flag of `claimed`?" */
export interface SwipeQuestion {
  kind: 'swipe';
  iso2: Iso2;
  claimed: Iso2;
}

/** `pickName`: a flag over names. `pickFlag`: a name over flags. `pair`: a name over two flags side by side. */
export interface ChoiceQuestion {
  kind: 'pickName' | 'pickFlag' | 'pair';
  iso2: Iso2;
  options: Iso2[];
  /** The wrong option that this question is meant to set the flag against. */
  against?: Iso2;
}

interface TypingQuestion {
  kind: 'typing';
  iso2: Iso2;
}

/** MindScan only: "Where is the country with this flag?" */
export interface ContinentQuestion {
  kind: 'continent';
  iso2: Iso2;
  options: Continent[];
}

export type Question = SwipeQuestion | ChoiceQuestion | TypingQuestion | ContinentQuestion;

/** A flag with its name. In MindScan it is the flag to keep in mind. */
export interface Introduction {
  kind: 'introduction';
  iso2: Iso2;
  /** A similar flag that the learner has met, to tell it from. */
  lookAlike: Iso2 | null;
}

export type ScanTask = 'memorise' | 'recognition' | 'lookAlike' | 'continent' | 'speed' | 'recall';

/** One screen. Events name the step that they answer, so a second tap on the same step does nothing. */
export type Step = (Question | Introduction) & {
  id: number;
  scanTask?: ScanTask;
  /** A lesson or a check asks a flag that the course has not taught, so a miss is no mistake. */
  isNew?: boolean;
  /** MindScan's recall task stays hidden until this time. */
  notBefore?: number;
};

/** `chosen` is null for "I don't know", and for typed text that names no country. */
export type Reply = { matches: boolean } | { chosen: Iso2 | null } | { continent: Continent };

export interface Feedback {
  reply: Reply;
  correct: boolean;
  /** The flag to show beside the right one: after a miss, or after typing a flag that differs only in shade. */
  contrast: { iso2: Iso2; why: 'chosen' | 'lookAlike' } | null;
}
