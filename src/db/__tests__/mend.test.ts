import * as v from 'valibot';

import { emptyCourse } from '@/features/course';

import { playHistory } from '../../../tools/testing/history';
import { mend } from '../mend';

const { progress } = playHistory({ days: 10 }).state;
const defaults = emptyCourse().progress;

function* pathsIn(value, path = []) {
  for (const [key, child] of Object.entries(value)) {
    yield [...path, key];
    if (typeof child === 'object' && child !== null) yield* pathsIn(child, [...path, key]);
  }
}

const at = (value, path) => path.reduce((node, key) => node?.[key], value);

test('a bad value anywhere in the progress costs no other field, and only itself where it has a default', () => {
  for (const path of pathsIn(progress)) {
    const [harmed, expected] = [structuredClone(progress), structuredClone(progress)];
    at(harmed, path.slice(0, -1))[path.at(-1)] = 'bad';
    const mended = mend(ProgressSchema, harmed, defaults);
    expect(v.is(ProgressSchema, mended)).toBe(true);
    expect({ ...mended, [path[0]]: null }).toEqual({ ...progress, [path[0]]: null });
    if (at(defaults, path) === undefined) continue;
    at(expected, path.slice(0, -1))[path.at(-1)] = at(defaults, path);
    expect(mended).toEqual(expected);
  }
});

test('a bad item leaves its list, and a record whose bad field has no default is lost', () => {
  const schema = v.object({ id: v.string(), counts: v.array(v.number()) });
  expect(mend(schema, { id: 'a', counts: [1, 'x', 3] }, {})).toEqual({ id: 'a', counts: [1, 3] });
  expect(mend(schema, { id: 7, counts: [1] }, { counts: [] })).toBeUndefined();
});
