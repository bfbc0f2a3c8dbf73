import { format1Text } from '@/db/__tests__/format1';
import { defaultSettings } from '@/features/settings/settings';

import { playHistory } from '../../../tools/testing/history';
import { readBackup } from './read';
import { backupName, backupPieces, backupText } from './write';

const { state, answers } = playHistory({ days: 4 });
const dailyAttempts = [{ date: '2027-01-05', iso2: 'FR', guesses: ['FR'], solved: true }];
const source = { course: state, answers, dailyAttempts, settings: defaultSettings([]), at: 0 };
const { session, ...course } = state;
const text = backupText(source);

/** Unlike a Blob, it keeps a byte-order mark. */
function fileOf(content) {
  const bytes = Buffer.from(content);
  return {
    size: bytes.length,
    slice: jest.fn((from, to) => ({ text: async () => String(bytes.subarray(from, to)) })),
  };
}
const read = (content) => readBackup(fileOf(content), async () => {});

function edited(change, from = text) {
  const json = JSON.parse(from);
  change(json);
  return JSON.stringify(json);
}

test.each([
  ['a byte-order mark', `\uFEFF${text}`],
  ['Windows line ends', text.replaceAll('\n', '\r\n')],
  ['old Mac line ends', text.replaceAll('\n', '\r')],
  ['tabs', JSON.stringify(JSON.parse(text), null, '\t')],
  ['no white space', JSON.stringify(JSON.parse(text))],
  [
    'its fields in another order',
    JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse())),
  ],
])('a backup saved again with %s reads alike', async (_, resaved) => {
  expect(await read(resaved)).toEqual(await read(text));
  expect(await read(resaved)).toMatchObject({ answers, course, dailyAttempts });
});

test.each([
  ['empty', ' \n'],
  ['foreign', 'name;score\nAda;3'],
  ['foreign', 'null'],
  ['foreign', '[1, 2]'],
  ['foreign', '{"app": "another", "version": 1}'],
  ['foreign', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0, 0xff])],
  ['encoding', Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['broken', text.slice(0, 40)],
  ['broken', text.slice(0, -3)],
  ['broken', text + text],
  ['newer', '{"app": "flag-learning", "version": 99, "cards": "in some new shape"}'],
])('a file that is %s is refused as such (%#)', async (reason, content) => {
  expect(await read(content)).toMatchObject({ reason });
});

test.each([
  ['version', (json) => (json.version = '1')],
  ['exportedAt', (json) => (json.exportedAt = 'yesterday')],
  ['settings.reminderTime', (json) => (json.settings.reminderTime = '25:00')],
  ['params.newPerDay', (json) => (json.params.newPerDay = 21)],
  ['learner', (json) => delete json.learner],
  ['records', (json) => delete json.records],
  ['records.traces', (json) => delete json.records.traces],
  ['traces.1.held', (json) => (json.traces[1].held = -1)],
  ['cards.2.difficulty', (json) => (json.cards[2].difficulty = 11)],
  ['cards', (json) => json.cards.push(json.cards[0])],
  ['dailyAttempts.0.date', (json) => (json.dailyAttempts[0].date = '2027-02-30')],
  ['answers', (json) => delete json.answers],
  ['answers', (json) => json.answers.push(json.answers[0])],
  ['answers.7.iso2', (json) => (json.answers[7].iso2 = 'XX')],
])('a fault in %s is named', async (path, change) => {
  const { reason, detail } = await read(edited(change));
  expect([reason, detail.split(':')[0]]).toEqual(['invalid', path]);
});

test.each(['cards', 'traces', 'answers'])(
  'a backup with lines of %s deleted is refused as short',
  async (list) => {
    const lines = text.split('\n');
    const short = lines.toSpliced(lines.indexOf(`"${list}": [`) + 1, 3).join('\n');
    expect(await read(short)).toMatchObject({
      reason: 'short',
      missing: 3,
      detail: expect.stringContaining(list),
    });
  },
);

test('a backup of format 1 needs no counts', async () => {
  const { answers: logged, records } = JSON.parse(format1Text());
  expect([records, await read(format1Text())]).toMatchObject([undefined, { answers: logged }]);
});

test.each([
  ['progress', (json) => delete json.progress],
  ['cards.2.scheduledAt', (json) => delete json.cards[2].scheduledAt],
  ['awards.0', (json) => (json.awards[0] = { id: 'stamp:FR', kind: 'stamp', earnedAt: 0 })],
  ['answers.7.correct', (json) => (json.answers[7].correct = null)],
])('a fault in %s of format 1 is named', async (path, change) => {
  const { reason, detail } = await read(edited(change, format1Text()));
  expect([reason, detail.split(':')[0]]).toEqual(['invalid', path]);
});

describe('a long log', () => {
  const logOf = (length) => Array.from({ length }, (_, ms) => ({ ...answers[ms % answers.length], ms }));
  const isWhole = (found, length) =>
    found.answers.length === length && found.answers.every(({ ms }, at) => ms === at);
  const json = JSON.parse(backupText({ ...source, answers: logOf(30_000) }));

  test.each([
    ['with tabs and Windows line ends', JSON.stringify(json, null, '\t').replaceAll('\n', '\r\n')],
    ['before the other lists', JSON.stringify({ answers: [], ...json })],
    [
      'with braces in unknown fields',
      JSON.stringify({
        ...json,
        answers: json.answers.map((row) => ({ ...row, note: '},{ é', more: [{}, {}] })),
      }),
    ],
  ])('reads whole %s', async (_, content) => {
    expect(isWhole(await read(content), 30_000)).toBe(true);
  });

  test('is refused if it is broken in the middle', async () => {
    expect(await read(JSON.stringify(json).replace('"ms":9000,', '"ms":9000'))).toMatchObject({
      reason: 'broken',
    });
  });

  test('of 500,000 answers is written and read with no long string', async () => {
    const pieces = backupPieces({ ...source, answers: logOf(500_000) });
    const file = new Blob(pieces);
    expect(file.size).toBeGreaterThan(70e6);
    const parse = jest.spyOn(JSON, 'parse');
    const found = await readBackup(file, async () => {});
    const longest = Math.max(...[...pieces, ...parse.mock.calls.flat()].map(({ length }) => length));
    parse.mockRestore();
    expect(isWhole(found, 500_000)).toBe(true);
    expect(longest).toBeLessThan(5e6);
  }, 120_000);
});

test('a large file of another kind is refused from its first piece', async () => {
  const file = fileOf(Buffer.alloc(1e7, 'video'));
  expect(await readBackup(file, async () => {})).toEqual({ reason: 'foreign' });
  expect(file.slice).toHaveBeenCalledTimes(1);
});

test('the file is named after the local date', () => {
  const now = { at: Date.parse('2027-03-01T23:30:00Z'), utcOffset: 60 };
  expect(backupName(now)).toBe('flag-learning-2027-03-02.json');
});
