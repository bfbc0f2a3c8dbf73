import { defaultSettings } from './settings';

test.each([
  [['pt-PT'], 'pt'],
  [['de-AT', 'en-GB'], 'de'],
  [['sk-SK', 'cs-CZ'], 'cs'],
  [['nl-NL'], 'en'],
  [[], 'en'],
])('a device set to %j starts in %s, with both reminders off', (tags, lang) => {
  expect(defaultSettings(tags)).toMatchObject({ lang, reminderOn: false, comebackOn: false });
});
