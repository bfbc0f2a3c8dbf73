import { globSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/countries/types';

import { catalogs } from './catalogs';
import { translatorFor } from './translator';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flatten(child, path ? `${path}.${key}` : key));
}

const textsOf = (language) => Object.fromEntries(flatten(catalogs[language]()));
const placeholders = (text) =>
  [...new Set(text.match(/\{\{.*?\}\}/g))].filter((name) => name !== '{{count}}').sort();

const english = textsOf('en');
const keys = [...new Set(Object.keys(english).map((key) => key.replace(PLURAL, '')))];
const isPlural = (key) => `${key}_other` in english;

describe.each(LANGUAGES)('%s', (language) => {
  const texts = textsOf(language);
  const rules = new Intl.PluralRules(language);
  const forms = [...new Set(['other', ...Array.from({ length: 1001 }, (_, count) => rules.select(count))])];

  test('has every key, in every plural form that a count can need, and no other key', () => {
    const needed = keys.flatMap((key) => (isPlural(key) ? forms.map((form) => `${key}_${form}`) : key));
    expect(needed.filter((key) => texts[key] === undefined)).toEqual([]);
    expect(Object.keys(texts).filter((key) => !keys.includes(key.replace(PLURAL, '')))).toEqual([]);
  });

  test('keeps every placeholder whole', () => {
    for (const [key, text] of Object.entries(texts)) {
      const source = english[key.replace(PLURAL, '_other')];
      expect([key, placeholders(text)]).toEqual([key, placeholders(source)]);
      expect([key, text.replace(/\{\{[^{}]*\}\}/g, '').match(/[{}]/)]).toEqual([key, null]);
      if (key.endsWith('_other'))
        expect([key, text.includes('{{count')]).toEqual([key, source.includes('{{count')]);
    }
  });
});

test.each([
  ['cs', ['za 1 den', 'za 2 dny', 'za 5 dní', 'za 22 dní']],
  ['pl', ['za 1 dzień', 'za 2 dni', 'za 5 dni', 'za 22 dni']],
])('%s counts 1, 2, 5 and 22 days', (language, expected) => {
  expect([1, 2, 5, 22].map((count) => translatorFor(language)('when.inDays', { count }))).toEqual(expected);
});

test('every key, or group of keys, that the code spells out exists', () => {
  const sections = Object.keys(catalogs.en()).join('|');
  const spelled = new RegExp(`'((?:${sections})\\.[\\w.]+)'`, 'g');
  const used = globSync('src/**/*.{ts,tsx}')
    .filter((file) => !/\.test\.|__tests__/.test(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(spelled)].map(([, key]) => key));
  expect(used.length).toBeGreaterThan(100);
  const isGroup = (key) => keys.some((other) => other.startsWith(`${key}.`));
  expect(used.filter((key) => !keys.includes(key) && !isGroup(key))).toEqual([]);
});
