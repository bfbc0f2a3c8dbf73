import * as v from 'valibot';

import { documentsOf } from '@/features/backup/lists';
import { CourseDocumentsSchema, emptyCourse } from '@/features/course';

import { playHistory } from '../../../tools/testing/history';
import { mend } from '../mend';

const progress = documentsOf(playHistory({ days: 10 }).state);
const defaults = emptyCourse();

function* pathsIn(value, path = []) {
  for (const [key, child] of Object.entries(value)) {
    yield [...path, key];
    if (typeof child === 'object' && child !== null) yield* pathsIn(child, [...path, key]);
  }
}

const at = (value, path) => path.reduce((node, key) => node?.[key], value);

test('a bad value anywhere in the documents costs no other document, and only itself where it has a default', () => {
  for (const path of pathsIn(progress)) {
    const [harmed, expected] = [structuredClone(progress), structuredClone(progress)];
    at(harmed, path.slice(0, -1))[path.at(-1)] = 'bad';
    const mended = mend(CourseDocumentsSchema, harmed, defaults);
    expect(v.is(CourseDocumentsSchema, mended)).toBe(true);
    expect({ ...mended, [path[0]]: null }).toEqual({ ...progress, [path[0]]: null });
    if (at(defaults, path) === undefined || Array.isArray(at(progress, path.slice(0, -1)))) continue;
    at(expected, path.slice(0, -1))[path.at(-1)] = at(defaults, path);
    expect(mended).toEqual(expected);
  }
});

test('a bad item leaves its list, and a record whose bad field has no default is lost', () => {
  const schema = v.object({ id: v.string(), counts: v.array(v.number()) });
  expect(mend(schema, { id: 'a', counts: [1, 'x', 3] }, {})).toEqual({ id: 'a', counts: [1, 3] });
  expect(mend(schema, { id: 7, counts: [1] }, { counts: [] })).toBeUndefined();
});
