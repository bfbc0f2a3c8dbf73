import { defaultSettings } from '@/features/settings/settings';

import { playHistory } from '../../../tools/testing/history';
import { readBackup } from './read';
import { backupName, backupText } from './write';

const { state, answers } = playHistory({ days: 4 });
const dailyAttempts = [{ date: '2027-01-05', iso2: 'FR', guesses: ['FR'], solved: true }];
const text = backupText({ course: state, answers, dailyAttempts, settings: defaultSettings([]), at: 0 });

// A phone keeps the byte-order mark when it reads a file as text, as Buffer does.
const read = (content) =>
  readBackup({ size: content.length, text: async () => String(content) }, async () => {});

function edited(change) {
  const json = JSON.parse(text);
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
  expect(await read(resaved)).toMatchObject({ answers, progress: state.progress, dailyAttempts });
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
  ['progress', (json) => delete json.progress],
  ['cards.2.difficulty', (json) => (json.cards[2].difficulty = 11)],
  ['cards', (json) => json.cards.push(json.cards[0])],
  ['dailyAttempts.0.date', (json) => (json.dailyAttempts[0].date = '2027-02-30')],
  ['answers', (json) => delete json.answers],
  ['answers.7.iso2', (json) => (json.answers[7].iso2 = 'XX')],
])('a fault in %s is named', async (path, change) => {
  const { reason, detail } = await read(edited(change));
  expect([reason, detail.split(':')[0]]).toEqual(['invalid', path]);
});

test('a file over 64 MB is refused before it is read', async () => {
  const readText = jest.fn(async () => text);
  const withSize = (size) => readBackup({ size, text: readText }, async () => {});
  expect(await withSize(64 * 2 ** 20 + 1)).toEqual({ reason: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
  expect(await withSize(64 * 2 ** 20)).toMatchObject({ answers });
});

test('the file is named after the local date', () => {
  const now = { at: Date.parse('2027-03-01T23:30:00Z'), utcOffset: 60 };
  expect(backupName(now)).toBe('flag-learning-2027-03-02.json');
});
