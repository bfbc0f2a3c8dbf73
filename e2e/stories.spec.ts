// Learners from both ends of the audience. The engine plays their weeks, and the browser the day that tells.
import { BY_FAMILIARITY } from '@/countries/catalog';

import { dsr, learners } from '../tools/testing/learners';
import { meet, Player, slipping } from '../tools/testing/player';
import { onDay } from './support/App';
import { courseWith, dueCard } from './support/courses';
import { restore } from './support/restore';
import { expect, test } from './support/test';

const SEED = 1;
const MOST_SCREENS = 70;
/** How far "You know N" may be from the truth: 5% of 195. */
const KNOWN_WITHIN = 10;

/** Knows the 160 most familiar flags, and learns the others as anyone does. */
function adult() {
  const memories = new Map(
    BY_FAMILIARITY.map(({ iso2 }, rank) => [iso2, dsr({ known: rank < 160, strength: 1, normal: () => 0 })]),
  );
  return {
    recall: (iso2, day) => memories.get(iso2).recall(day),
    study: (iso2, day, recalled) => memories.get(iso2).study(day, recalled),
  };
}

/** Meets the goal on each of the `days` before the browser's first. */
function afterDays(days, learner, { opening = [], answerer } = {}) {
  const player = new Player(learner, SEED, { startAt: onDay(-days).getTime(), answerer });
  for (const event of opening) player.play(event);
  for (let day = 0; day < days; day++) {
    if (day > 0) player.openAppOn(day);
    while (!player.plan.done) player.play('startLesson');
  }
  return player;
}

/** Plays until the day is done, which must take no more lessons than Home said. Returns every screen. */
async function meetGoal(app, knows = () => true) {
  const [, goal] = await app.numbers('goal');
  expect(goal).toBeLessThanOrEqual(3);
  await expect(app.id('plan-open')).toContainText(`${goal} short lesson`);
  const screens = [];
  await app.startLesson();
  for (let left = goal - 1; ; left--) {
    for (let step; (step = await app.step()); screens.push(step)) {
      await app.answer(step, knows(screens.length));
    }
    if (await app.id('next-lesson').isHidden()) break;
    await expect(app.id('lesson-summary')).toContainText(`${left} short lesson`);
    await app.startLesson('next-lesson');
  }
  await app.tap('summary-done');
  await expect(app.id('plan-done')).toContainText('Done for today!');
  expect(screens.length).toBeLessThanOrEqual(MOST_SCREENS);
  return screens;
}

test('a child who skips MindScan is taught first, may say “I don’t know”, and gets no Nemesis for it', async ({
  app,
}) => {
  await app.openHome();
  const screens = await meetGoal(app);
  const firstSights = [...new Set(screens.map(({ iso2 }) => iso2))].map(
    (flag) => screens.find(({ iso2 }) => iso2 === flag).kind,
  );
  expect(firstSights).toEqual(Array(5).fill('introduction'));

  // Only from the second lesson on is a flag asked before it is taught.
  await app.restart(onDay(1));
  await app.startLesson();
  const untaught = async () => {
    for (let step = await app.step(); ; step = await app.step()) {
      if ((await app.id('prompt').textContent()).includes('Do you know it?')) return step;
      await app.answer(step);
    }
  };
  await app.answer(await untaught());
  const guessed = await untaught();
  await app.reply(guessed, false);
  await expect(app.id('prompt')).toContainText('Here it is');
  await expect(app.id('compared-answer')).toContainText(app.nameOf(guessed.iso2));
  await app.leaving(() => app.hurry(app.id('continue')));

  const unknown = await untaught();
  const place = await app.id('counter').textContent();
  await app.giveUp(unknown);
  expect(await app.step()).toMatchObject({ kind: 'introduction', iso2: unknown.iso2 });
  await expect(app.id('counter')).toHaveText(place);
  await app.tap('leave');
  await expect(app.id('open-nemesis')).toContainText('No nemesis yet');
});

test.describe('a child who misses a quarter', () => {
  test('pays one step for a bad patch, and is not praised above that news', async ({ app }) => {
    const cards = BY_FAMILIARITY.slice(0, 30).map(({ iso2 }) => dueCard(iso2));
    const adjusting = { recentResults: Array(50).fill(false), sinceLowering: 50 };
    await restore(app, courseWith(cards, { adjusting, params: { lessonLength: 10 } }));
    await app.startLesson();
    await app.finishLesson();
    await expect(app.id('adjustments')).toContainText(/go down to 4\..*Questions per lesson: 5\./);
    await expect(app.id('accuracy')).toHaveText('100%');
    await expect(app.id('lesson-summary')).not.toContainText('Great lesson!');

    await app.startLesson('next-lesson');
    await app.finishLesson();
    await expect(app.id('adjustments')).toBeHidden();
    await app.tap('summary-done', 'tab-more', 'open-CourseSettings');
    await expect(app.id('newPerDay-value')).toHaveText('4');
  });

  test('can finish the day after a month away, and then learn five more', async ({ app }) => {
    const child = afterDays(21, meet(learners['dsr-novice'], SEED), { answerer: slipping(0.2) });
    await restore(app, child.state, { time: onDay(30) });
    await expect(app.id('plan-open')).toContainText('Welcome back!');
    const screens = await meetGoal(app, (index) => index % 4 > 0);

    await app.startLesson('learn-more');
    const met = new Set([...Object.keys(child.state.cards), ...screens.map(({ iso2 }) => iso2)]);
    for (let count = 0; count < 5; count++) {
      const step = await app.step();
      expect([...met]).not.toContain(step.iso2);
      met.add(step.iso2);
      await app.answer(step);
    }
  });
});

test.describe('an adult who knows 160 flags', () => {
  const opening = ['startScan', { type: 'startCheck', area: null }];

  test('gets credit for them, and a day as long as Home said', async ({ app }) => {
    const { state } = afterDays(1, adult(), { opening });
    await restore(app, state);
    const [known] = await app.numbers('flags-known');
    expect(known).toBeGreaterThanOrEqual(160 - KNOWN_WITHIN);
    expect(known).toBeLessThanOrEqual(Object.keys(state.cards).length);
    await meetGoal(app);
  });

  test('types from the next lesson once typing is on', async ({ app }) => {
    const { state } = afterDays(90, adult(), { opening });
    await restore(app, state);
    await app.tap('tab-more', 'typing-mode', 'tab-home');
    await app.startLesson();
    const hasRun = ({ iso2 }) => state.cards[iso2].level === 'choice6' && state.cards[iso2].levelStreak >= 3;
    const ready = (await app.finishLesson()).filter(hasRun).filter(({ kind }) => kind !== 'pair');
    expect(ready.length).toBeGreaterThan(2);
    expect(ready.filter(({ kind }) => kind !== 'typing')).toEqual([]);
  });
});

test('a learner sees what they have gained in their first week', async ({ app, page }) => {
  const { state, learner } = afterDays(4, meet(learners['dsr-novice'], SEED));
  await restore(app, state);
  await expect(app.id('flags-known')).toHaveText(/^You know [1-9]\d* of 195 flags$/);
  const [before] = await app.numbers('flags-known');
  const truth = Object.keys(state.cards).reduce((sum, iso2) => sum + learner.recall(iso2, 5), 0);
  expect(Math.abs(before - truth)).toBeLessThanOrEqual(KNOWN_WITHIN);

  await app.startLesson();
  const [{ iso2 }] = await app.finishLesson();
  const [was, after] = await app.numbers('known-change');
  expect(was).toBe(before);
  expect(after).toBeGreaterThan(before);
  await app.tap('summary-done');
  await expect(app.id('flags-known')).toHaveText(`You know ${after} of 195 flags`);
  await expect(page.getByText(`+${after} this week`)).toBeVisible();

  await app.tap('tab-atlas');
  await app.id('atlas-search').fill(app.nameOf(iso2));
  await app.tap(`atlas-row-${iso2}`);
  await expect(app.id('course-standing')).toContainText(
    /(really well|probably remember this flag)\.It comes back/,
  );
});
