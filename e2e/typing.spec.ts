import { courseWith, dueCard } from './support/courses';
import { restore } from './support/restore';
import { expect, test } from './support/test';

async function askToType(app, iso2, typingEnabled = true) {
  const course = courseWith([dueCard(iso2, { level: 'typing' })], {
    preferences: { typingEnabled },
    params: { newPerDay: 0 },
  });
  await restore(app, course);
  await app.startLesson();
}

async function type(app, text) {
  await expect(app.id('typed-answer')).toBeFocused();
  await app.id('typed-answer').fill(text);
  await app.page.keyboard.press('Enter');
}

test('with typing mode off, the same flag is asked among six', async ({ app }) => {
  await askToType(app, 'PH', false);
  await expect(app.id('answer')).toHaveCount(6);
});

test('a small misspelling is accepted, and the spelling shown', async ({ app }) => {
  await askToType(app, 'PH');
  await type(app, ' phillipines ');
  await expect(app.id('toast')).toContainText('Philippines');
  await expect(app.id('accuracy')).toHaveText('100%');
});

test('another country’s name is never a typo', async ({ app }) => {
  await askToType(app, 'IQ');
  await type(app, 'Iran');
  await expect(app.id('compared-chosen')).toContainText('Iran');
});

test('an unknown or ambiguous name, or a place outside the 195, spends no answer', async ({ app }) => {
  await askToType(app, 'KR');
  await type(app, 'qqqq');
  await expect(app.id('step-typing')).toContainText('No country has that name');
  await type(app, 'Prussia');
  await expect(app.id('step-typing')).toContainText('Prussia is not one of the 195');
  await type(app, 'Korea');
  await expect(app.id('answer')).toHaveCount(2);
  await app.id('answer').filter({ hasText: 'South Korea' }).click();
  await expect(app.id('accuracy')).toHaveText('100%');
});

test('typing Romania for Chad is no miss, and shows the difference', async ({ app }) => {
  await askToType(app, 'TD');
  await type(app, 'Romania');
  await expect(app.id('difference')).toContainText(/Chad: .*Romania: /);
  await app.tap('continue');
  await expect(app.id('accuracy')).toHaveText('100%');
});
