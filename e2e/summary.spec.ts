import { DAY_MS } from '@/lib/calendar';

import { START } from './support/App';
import { courseWith, dueCard } from './support/courses';
import { restore } from './support/restore';
import { expect, test } from './support/test';

const nearlyMastered = (iso2) => dueCard(iso2, { stability: 18, reps: 5, lastCorrectStreak: 4 });

test('the summary’s counts match its rows, and medals come before stamps', async ({ app }) => {
  const course = courseWith(['AR', 'BR', 'PE'].map(nearlyMastered), {
    params: { newPerDay: 3, lessonLength: 10 },
    preferences: { focus: 'AF' },
  });
  await restore(app, course);
  await app.startLesson();
  // The first new flag never sticks.
  let stubborn;
  const questions = await app.finishLesson(
    ({ iso2 }) => iso2 in course.cards || iso2 !== (stubborn ??= iso2),
  );
  const asked = new Set(questions.map(({ iso2 }) => iso2));
  const learned = asked.size - 3 - 1;
  const right = questions.filter(({ iso2 }) => iso2 !== stubborn);

  const rows = (text) => app.id('returns').getByText(text, { exact: true });
  expect(learned).toBeGreaterThan(0);
  await expect(rows(/^Back /)).toHaveCount(asked.size);
  await expect(app.id('learned-count')).toHaveText(String(learned));
  await expect(rows('Learned')).toHaveCount(learned);
  await expect(app.id('mastered-count')).toHaveText('3');
  await expect(rows('Mastered')).toHaveCount(3);
  await expect(app.id('accuracy')).toHaveText(`${10 * right.length}%`);
  const awards = app.id('earned-awards').getByText(/medal$|stamp$/);
  await expect(awards).toHaveText([/Bronze medal/, /stamp/, /stamp/, /stamp/]);
});

test('an award from a lesson that was left early is announced on Home, once', async ({ app }) => {
  await restore(
    app,
    courseWith([nearlyMastered('BR'), dueCard('JP'), dueCard('KE')], { params: { newPerDay: 0 } }),
  );
  await app.startLesson();
  for (let step; step?.iso2 !== 'BR';) await app.answer((step = await app.step()));
  await app.tap('leave');
  await expect(app.id('earned-awards')).toContainText('BrazilMastered! New passport stamp');
  await app.restart();
  await app.tap('awards-seen');
  await expect(app.id('earned-awards')).toBeHidden();
  await app.restart();
  await expect(app.id('earned-awards')).toBeHidden();
});

test.describe('on a journey', () => {
  // Chromium takes one time zone override at a time, and this test sets its own.
  test.use({ timezoneId: '' });

  test('a stamp keeps the date of the place where it was earned', async ({ app, context, page }) => {
    const devTools = await context.newCDPSession(page);
    const flyTo = (timezoneId) => devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    // It is still 1 March in UTC.
    await flyTo('Pacific/Auckland');
    await restore(app, courseWith([nearlyMastered('BR')], { params: { newPerDay: 0 } }));
    await app.startLesson();
    await app.finishLesson();
    await app.tap('summary-done', 'tab-medals', 'show-passport');
    await expect(app.id('stamp-BR')).toHaveText('BrazilMar 2, 2027');

    await flyTo('Pacific/Honolulu');
    await app.restart(new Date(START.getTime() + DAY_MS / 2));
    expect(await page.evaluate(() => new Date().getDate())).toBe(1);
    await app.tap('tab-medals', 'show-passport');
    await expect(app.id('stamp-BR')).toHaveText('BrazilMar 2, 2027');
  });
});
