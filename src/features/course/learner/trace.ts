import * as v from 'valibot';

import { Iso2Schema } from '@/countries/schemas';
import type { Iso2 } from '@/countries/types';
import { between, Instant } from '@/lib/schemas';

/** Sights closer together than this many days are one sitting. */
export const SITTING = 0.25;

/** The share of a flag's setbacks that each later recall makes up for. */
const FORGIVEN = 0.35;

const LIMIT = 1e9;
const Amount = between(0, LIMIT);

/** One flag's history, summed up. An answer counts as recalled only as far as it was no guess, and as missed only as far as it was no slip. */
export const TraceSchema = v.object({
  iso2: Iso2Schema,
  seenAt: Instant,
  /** What its own answers add to the log-odds that it was known before the course. */
  knownEvidence: between(-LIMIT, LIMIT),
  /** The days that it has lasted since it was last forgotten. */
  held: Amount,
  /** Sittings that began with a recall, and with a miss. */
  rights: Amount,
  misses: Amount,
  /** Misses later in a sitting. */
  stumbles: Amount,
  /** Recalls, less those expected: what sets this flag apart from others with such a history. */
  knack: between(-LIMIT, LIMIT),
  /** The variance of its log-odds of recall, as of its last sight. */
  doubt: Amount,
});
export type Trace = v.InferOutput<typeof TraceSchema>;

export function newTrace(iso2: Iso2, seenAt: number): Trace {
  return { iso2, seenAt, knownEvidence: 0, held: 0, rights: 0, misses: 0, stumbles: 0, knack: 0, doubt: 0 };
}

/** `recalled` is the chance that the flag was recalled, given the answer; `expected` was that chance before it. */
export function traceAfter(trace: Trace, gap: number, recalled: number, expected: number): Trace {
  if (gap < SITTING) return { ...trace, stumbles: trace.stumbles + 1 - recalled };
  const kept = 1 - FORGIVEN * recalled;
  return {
    ...trace,
    held: (1 + trace.held + gap) ** recalled - 1,
    rights: trace.rights + recalled,
    misses: kept * trace.misses + 1 - recalled,
    stumbles: kept * trace.stumbles,
    knack: Math.max(trace.knack, kept * trace.knack) + recalled - expected,
  };
}
