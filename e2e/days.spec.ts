import { BY_FAMILIARITY } from '@/countries/catalog';
import { DAY_MS } from '@/lib/calendar';

import { onDay, START } from './support/App';
import { courseWith, dueCard } from './support/courses';
import { exported } from './support/exported';
import { restore } from './support/restore';
import { expect, test } from './support/test';

const dateInPrague = (at) => new Date(at).toLocaleDateString('sv', { timeZone: 'Europe/Prague' });

/** Daily for a week, and then every few days. */
const SITTINGS = [0, 1, 2, 3, 4, 5, 6, 8, 11, 14, 17, 21, 25, 29];

/** By Home's own account: the forecast up to then, and what today's goal still asks for. */
async function dueIn(days, app) {
  const bars = await app
    .id('forecast')
    .getByRole('img')
    .evaluateAll((all) => all.map((bar) => bar.ariaLabel));
  const returning = bars.slice(0, days).reduce((sum, label) => sum + Number(label.match(/\d+/)), 0);
  return returning + ((await app.id('plan-open').isVisible()) ? (await app.numbers('due-count'))[0] : 0);
}

test('over 30 days, with a restart before each sitting, flags come due as the formulas say and reach mastery', async ({
  app,
}) => {
  test.slow();
  // A month in which the clocks don't change.
  const dayOf = (day) => onDay(day - 30);
  await app.openHome({ time: dayOf(0) });
  // Short lessons keep this to a few hundred taps.
  await app.tap(
    'tab-more',
    'open-CourseSettings',
    ...Array(2).fill('newPerDay-less'),
    ...Array(8).fill('lessonLength-less'),
  );
  await expect(app.id('lessonLength-value')).toHaveText('7');
  let before = { cards: [], answers: [] };
  let foretold = 0;
  let reviews = 0;
  let lapses = 0;

  for (const [sitting, day] of SITTINGS.entries()) {
    await app.restart(dayOf(day));
    const due = before.cards.filter(({ dueAt }) => dateInPrague(dueAt) <= dateInPrague(dayOf(day)));
    await expect(app.id('due-count')).toHaveText(String(foretold));
    // The recall estimate may call a flag back sooner than its formula, and never later.
    expect(foretold).toBeGreaterThanOrEqual(due.length);
    await app.startLesson();
    // This learner knows a flag once it has been taught, and slips now and then.
    const met = new Set(before.cards.map(({ iso2 }) => iso2));
    await app.finishLesson(
      ({ iso2, kind }, index) => (met.has(iso2) || kind === 'swipe') && !(sitting % 5 === 4 && index === 0),
    );
    await app.tap('summary-done');
    await expect(app.id('streak')).toHaveAccessibleName(new RegExp(`: ${day < 7 ? day + 1 : 1} day`));
    foretold = await dueIn(SITTINGS[sitting + 1] - day, app);

    const after = await exported(app);
    const today = after.answers.slice(before.answers.length);
    for (const card of before.cards.filter(({ stability }) => stability >= 1)) {
      const answers = today.filter(({ iso2 }) => iso2 === card.iso2);
      const now = after.cards.find(({ iso2 }) => iso2 === card.iso2);
      if (answers.length === 0) {
        expect(now).toMatchObject({ stability: card.stability, dueAt: card.dueAt });
      } else if (answers.some(({ correct }) => !correct)) {
        expect(now.difficulty).toBe(card.difficulty + 1);
        expect(now.lapses).toBe(card.lapses + 1);
        lapses++;
      } else if (due.includes(card) || now.stability !== card.stability) {
        const stability = card.stability * (1 + (1.8 * (11 - card.difficulty)) / 10);
        expect(now.stability).toBeCloseTo(stability, 6);
        expect(answers.map(({ at }) => at + stability * DAY_MS)).toContainEqual(
          expect.closeTo(now.dueAt, -1),
        );
        reviews++;
      }
      if (now.stage === 'mastered') expect(now.stability >= 21 && now.lastCorrectStreak >= 3).toBe(true);
    }
    before = after;
  }

  expect(reviews).toBeGreaterThan(25);
  expect(lapses).toBeGreaterThan(0);
  const mastered = before.cards.filter(({ stage }) => stage === 'mastered');
  expect(mastered.length).toBeGreaterThan(0);
  expect(before.awards.map(({ iso2 }) => iso2)).toEqual(
    expect.arrayContaining(mastered.map(({ iso2 }) => iso2)),
  );
});

test('Home, left open overnight, shows the new day and the flags that it said would come back', async ({
  app,
  page,
}) => {
  await app.openHome();
  await app.startLesson();
  await app.finishLesson();
  await app.tap('summary-done');
  await expect(app.id('goal')).toHaveAccessibleName('Lessons done: 1 of 1');
  await expect(app.id('plan-done')).toContainText(/back tomorrow/);
  const [returning] = await app.numbers('plan-done');

  await page.clock.fastForward(DAY_MS);
  await expect(app.id('goal')).toHaveAccessibleName('Lessons done: 0 of 1');
  await expect(app.id('due-count')).toHaveText(String(returning));
  await expect(app.id('new-count')).toHaveText('6');
  await expect(app.id('streak')).toHaveAccessibleName('Streak: 1 day');
  await expect(page.getByText(/^\+\d+ this week$/)).toBeVisible();
  await page.clock.fastForward(DAY_MS);
  await expect(app.id('streak')).toHaveAccessibleName('Streak: 0 days');
  await page.clock.fastForward(6 * DAY_MS);
  await expect(app.id('plan-open')).toContainText('Welcome back!');
  await expect(page.getByText(/this week$/)).toBeHidden();
});

test('after 30 days away with 150 flags started, Home shows the cap and new flags wait', async ({ app }) => {
  const cards = BY_FAMILIARITY.slice(0, 150).map(({ iso2 }) => dueCard(iso2));
  await restore(app, courseWith(cards, { params: { reviewCap: 30 } }));
  await app.startLesson();
  await app.answer(await app.nextQuestion());
  await app.restart(onDay(30));
  await expect(app.id('due-count')).toHaveText('30');
  await expect(app.id('new-count')).toHaveText('0');
  await expect(app.id('plan-open')).toContainText('Welcome back!');
  await expect(app.id('plan-open')).toContainText('New flags wait');
});

for (const [hours, plan, words] of [
  [1, 'plan-open', '1 short lesson to go.1Reviews due'],
  [24, 'plan-done', 'Done for today!1 flag comes back tomorrow.'],
]) {
  test(`Home’s words fit a next review in ${hours} h`, async ({ app }) => {
    const card = dueCard('IT', { dueAt: START.getTime() + (hours * DAY_MS) / 24 });
    await restore(app, courseWith([card], { params: { newPerDay: 0 } }));
    await expect(app.id(plan)).toContainText(words);
  });
}
