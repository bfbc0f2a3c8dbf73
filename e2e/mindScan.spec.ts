import { countryOf } from '@/countries/catalog';
import en from '@/locales/en.json' with { type: 'json' };

import { expect, test } from './support/test';

async function takeScan(app, expert) {
  await app.open();
  await app.tap('take-mindscan');
  await app.id('step-introduction').waitFor();
  const { iso2: memorised } = await app.step();
  for (let task = 1; task <= 8; task++) {
    if (task === 8) {
      await expect(app.id('recall-wait')).toBeVisible();
      await expect(app.id('skip-scan')).toBeVisible();
      await app.page.clock.fastForward(60_000);
    }
    const step = await app.nextQuestion();
    await expect(app.id('scan-dots')).toHaveAccessibleName(`Question ${task} of 8`);
    await expect(app.id('skip-scan')).toBeVisible();
    if (task === 8) expect(step.iso2).toBe(memorised);
    if (step.kind === 'continent')
      step.right = step.options.indexOf(en.continents[countryOf(step.iso2).continent]);
    await app.answer(step, expert);
  }
  await expect(app.id('toast')).toContainText('Your course is ready');
  await app.tap('tab-more', 'open-CourseSettings');
  const newPerDay = Number(await app.id('newPerDay-value').textContent());
  await app.tap('back', 'tab-home');
  await app.startLesson();
  return { newPerDay, opening: await app.step() };
}

test('a novice gets a gentle start that opens with an introduction', async ({ app }) => {
  const { newPerDay, opening } = await takeScan(app, false);
  expect(newPerDay).toBeLessThanOrEqual(5);
  expect(opening.kind).toBe('introduction');
});

test('an expert gets more new flags, and is asked among six at once', async ({ app }) => {
  const { newPerDay, opening } = await takeScan(app, true);
  expect(newPerDay).toBeGreaterThan(5);
  expect(opening.options).toHaveLength(6);
});

test('Skip midway writes the default numbers', async ({ app }) => {
  await app.open();
  await app.tap('take-mindscan');
  await app.id('step-introduction').waitFor();
  await app.answer(await app.nextQuestion());
  await app.tap('skip-scan', 'tab-more', 'open-CourseSettings');
  await expect(app.id('newPerDay-value')).toHaveText('5');
  await expect(app.id('lessonLength-value')).toHaveText('15');
});
