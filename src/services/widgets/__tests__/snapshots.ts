import { attemptFor, guess } from '@/features/daily/attempt';
import { widgetSnapshot } from '@/features/widget/snapshot';
import { translatorFor } from '@/i18n/translator';
import { seededRandom } from '@/lib/seeded';

export const NOW = Date.parse('2027-01-06T09:00Z');
export const TODAY = attemptFor([], NOW);
export const TWO_WRONG = ['DE', 'FR'].reduce(guess, TODAY);
export const NEMESES = [
  { iso2: 'TD', misses: 4 },
  { iso2: 'NP', misses: 1 },
];

export function snapshotWith(change = {}) {
  const { language = 'en' } = change;
  return widgetSnapshot({
    at: NOW,
    language,
    theme: 'system',
    t: translatorFor(language),
    random: seededRandom(6),
    attempts: [],
    nemesisAt: () => [],
    ...change,
  });
}

/** Every node of a layout that either library has built. */
export function nodesOf(node) {
  if (Array.isArray(node)) return node.flatMap(nodesOf);
  return node?.type ? [node, ...nodesOf(node.children ?? node.props.children)] : [];
}

export const textsOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.text ?? []);
