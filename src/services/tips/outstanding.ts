import { File, Paths } from 'expo-file-system';
import * as v from 'valibot';

import { DAY_MS } from '@/lib/calendar';

/** The stores send no word when a parent declines, so the app stops looking after this long. */
const WATCH_MS = 30 * DAY_MS;

const StartedSchema = v.object({ productId: v.string(), at: v.number() });
type Started = v.InferOutput<typeof StartedSchema>;

// Not in the database: Reset progress and an import must not make the app forget a payment.
const file = (): File => new File(Paths.document, 'outstanding-tips.json');

/** Purchases that were started and have no known end. */
export function outstandingTips(): Started[] {
  if (!file().exists) return [];
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), v.array(StartedSchema)), file().textSync());
  return stored.success ? stored.output.filter(({ at }) => Date.now() - at < WATCH_MS) : [];
}

export function markOutstanding(productId: string): void {
  file().writeSync(JSON.stringify([{ productId, at: Date.now() }, ...outstandingTips()]));
}

/** Forgets the product's latest purchase only: an earlier one may still await approval. */
export function markEnded(productId: string): void {
  const started = outstandingTips();
  const latest = started.find((tip) => tip.productId === productId);
  if (latest) file().writeSync(JSON.stringify(started.filter((tip) => tip !== latest)));
}
