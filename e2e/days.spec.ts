import { readFileSync } from 'node:fs';

import { BY_FAMILIARITY } from '@/countries/catalog';
import { DAY_MS } from '@/lib/calendar';

import { START } from './support/App';
import { courseWith, dueCard } from './support/courses';
import { restore } from './support/restore';
import { expect, test } from './support/test';

const onDay = (day) => new Date(START.getTime() + day * DAY_MS);
const dateInPrague = (at) => new Date(at).toLocaleDateString('sv', { timeZone: 'Europe/Prague' });

async function stored(app) {
  await app.tap('tab-more', 'open-Backup');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('export-backup')]);
  return JSON.parse(readFileSync(await download.path(), 'utf8'));
}

test('over 30 days, with a restart between them, flags come due as the formulas say and reach mastery', async ({
  app,
}) => {
  test.setTimeout(480_000);
  await app.openHome();
  // Short lessons keep this to a few hundred taps.
  await app.tap(
    'tab-more',
    'open-CourseSettings',
    ...Array(2).fill('newPerDay-less'),
    ...Array(9).fill('lessonLength-less'),
  );
  await expect(app.id('lessonLength-value')).toHaveText('6');
  let before = { cards: [], answers: [] };
  let reviews = 0;
  let lapses = 0;

  for (let day = 0; day < 30; day++) {
    await app.restart(onDay(day));
    const due = before.cards.filter(({ dueAt }) => dateInPrague(dueAt) <= dateInPrague(onDay(day)));
    await expect(app.id('due-count')).toHaveText(String(due.length));
    await app.startLesson();
    // This learner knows a flag once it has been taught, and slips once a week.
    const met = new Set(before.cards.map(({ iso2 }) => iso2));
    await app.finishLesson(
      ({ iso2, kind }, index) => (met.has(iso2) || kind === 'swipe') && !(day % 7 === 6 && index === 0),
    );
    await app.tap('summary-done');
    await expect(app.id('streak')).toHaveAccessibleName(new RegExp(`: ${day + 1} day`));

    const after = await stored(app);
    const today = after.answers.slice(before.answers.length);
    for (const card of before.cards.filter(({ stability }) => stability >= 1)) {
      const answers = today.filter(({ iso2 }) => iso2 === card.iso2);
      const now = after.cards.find(({ iso2 }) => iso2 === card.iso2);
      if (answers.every(({ correct }) => correct)) {
        const reviewed = answers.length > 0 && due.includes(card);
        const stability = card.stability * (reviewed ? 1 + (1.8 * (11 - card.difficulty)) / 10 : 1);
        expect(now.stability).toBeCloseTo(stability, 6);
        expect(now.dueAt).toBeCloseTo(reviewed ? answers[0].at + stability * DAY_MS : card.dueAt, -1);
        reviews += Number(reviewed);
      } else {
        expect(now.difficulty).toBe(card.difficulty + 1);
        expect(now.lapses).toBe(card.lapses + 1);
        lapses++;
      }
      expect(now.stage === 'mastered').toBe(now.stability >= 21 && now.lastCorrectStreak >= 3);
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

test('Home, left open overnight, shows the new day', async ({ app, page }) => {
  await app.openHome();
  await app.startLesson();
  await app.finishLesson();
  await app.tap('summary-done');
  await expect(app.id('plan-done')).toBeVisible();
  await page.clock.fastForward(DAY_MS);
  await expect(app.id('new-count')).toHaveText('6');
  await expect(app.id('streak')).toHaveAccessibleName('Streak: 1 day');
  await page.clock.fastForward(DAY_MS);
  await expect(app.id('streak')).toHaveAccessibleName('Streak: 0 days');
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

for (const [gap, words] of [
  [DAY_MS / 24, 'Done for now!1 flag comes back today.'],
  [DAY_MS, 'Done for today!1 flag comes back tomorrow.'],
]) {
  test(`Home’s words fit a next review in ${(24 * gap) / DAY_MS} h`, async ({ app }) => {
    const card = dueCard('IT', { scheduledAt: START.getTime(), dueAt: START.getTime() + gap });
    await restore(app, courseWith([card], { params: { newPerDay: 0 } }));
    await expect(app.id('plan-done')).toContainText(words);
  });
}
