// Format 1 shares these records' schemas with format 2. If this fails, leave the old schema in format1.ts.
import { format1Text } from '@/db/__tests__/format1';
import { readBackup } from '@/features/backup/read';

const LOWEST = {
  params: {
    newPerDay: 0,
    lessonLength: 5,
    similarity: 0,
    targetRetention: 0.75,
    reviewCap: 10,
    autoAdjust: false,
  },
  profile: { detail: 0, geography: 0, story: 0, speed: 0, breadth: 0 },
  tallies: {
    answers: 0,
    detailAsked: 0,
    detailRight: 0,
    rightMs: null,
    scanContinent: null,
    scanRecall: null,
  },
  settings: { reminderOn: false, reminderTime: '00:00', comebackOn: false },
  attempt: { guesses: [], solved: false },
};
const HIGHEST = {
  params: {
    newPerDay: 20,
    lessonLength: 40,
    similarity: 1,
    targetRetention: 0.97,
    reviewCap: 300,
    autoAdjust: true,
  },
  profile: { detail: 100, geography: 100, story: 100, speed: 100, breadth: 100 },
  tallies: {
    answers: 1e9,
    detailAsked: 1e9,
    detailRight: 1e9,
    rightMs: 864e5,
    scanContinent: true,
    scanRecall: false,
  },
  settings: { reminderOn: true, reminderTime: '23:59', comebackOn: true },
  attempt: { guesses: ['DE', 'ES', 'IT', 'PL', 'PT', 'FR'], solved: true },
};
const LANGUAGES = ['en', 'cs', 'de', 'es', 'fr', 'it', 'pl', 'pt', 'ja', 'ko'];
const THEMES = ['system', 'light', 'dark'];
const TYPES = ['detailDetective', 'cartographer', 'storyteller', 'sprinter', 'collector'];

test.each(LANGUAGES)('each choice and range end of format 1 upgrades as it is (%s)', async (lang) => {
  const turn = LANGUAGES.indexOf(lang);
  const { params, tallies, ...ends } = turn % 2 === 0 ? LOWEST : HIGHEST;
  const profile = { ...ends.profile, type: TYPES[turn % TYPES.length] };
  const settings = { ...ends.settings, lang, theme: THEMES[turn % THEMES.length] };
  const dailyAttempts = [{ ...ends.attempt, date: '2027-01-05', iso2: 'FR' }];
  const old = JSON.parse(format1Text());
  const file = { ...old, params, profile, settings, dailyAttempts, progress: { ...old.progress, tallies } };

  expect(await readBackup(new Blob([JSON.stringify(file)]), async () => {})).toMatchObject({
    course: { params, profile, tallies },
    settings,
    dailyAttempts,
  });
});
