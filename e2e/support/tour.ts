import { expect } from '@playwright/test';

import { dailyFlag } from '@/features/daily/schedule';
import { DAY_MS, utcDay } from '@/lib/calendar';

import { playHistory } from '../../tools/testing/history';
import { START } from './App';
import { courseWith, dueCard } from './courses';
import { overwriteDatabase } from './overwriteDatabase';
import { backupOf, pickBackup, restore } from './restore';

const YESTERDAY = START.getTime() - DAY_MS;

export const UNANNOUNCED_AWARD = {
  awards: [{ id: 'streak7', kind: 'achievement', earnedAt: YESTERDAY, earnedDay: utcDay(YESTERDAY) }],
  unannounced: ['streak7'],
};

/** Long names, at every level, with a confused pair, a flag about to be mastered, a check begun and an award to announce. */
function everyKindOfQuestion() {
  const cards = [
    dueCard('CD', { level: 'swipe' }),
    dueCard('VC', { level: 'choice6', stability: 15, lastCorrectStreak: 4 }),
    ...['CF', 'ST', 'BA', 'AE', 'PG', 'LI'].map((iso2) => dueCard(iso2, { level: 'choice6' })),
    dueCard('GQ', { level: 'typing' }),
    dueCard('TD', { missedAt: [YESTERDAY] }),
  ];
  return courseWith(cards, {
    params: { newPerDay: 1, lessonLength: 13 },
    preferences: { typingEnabled: true, focus: 'NA' },
    wanted: ['KN'],
    checks: [{ area: 'SA', left: ['GY'], missed: ['SR'] }],
    ...UNANNOUNCED_AWARD,
    confusions: { 'RO-TD': { pairKey: 'RO-TD', count: 2 } },
  });
}

async function firstSteps(app, lang, look) {
  await app.open();
  await app.id('onboarding').waitFor();
  app.language = lang;
  await look('onboarding');
  await app.tap('open-restore');
  await look('restore');
  await app.tap('back', 'take-mindscan');
  await app.id('step-introduction').waitFor();
  await look('scan-memorise');
  for (let task = 1; task < 8; task++) {
    const step = await app.nextQuestion();
    if (task === 1 || step.kind === 'continent') await look(`scan-${step.kind}`);
    await app.answer(step);
  }
  await app.id('recall-wait').waitFor();
  await look('scan-wait');
  await app.tap('skip-scan');
  await app.id('scan-result').waitFor();
  await look('scan-result');
  await overwriteDatabase(app, 0, [0]);
  await app.id('fault-open').waitFor();
  await look('fault');
  await pickBackup(app, backupOf(everyKindOfQuestion()));
  await app.id('confirm-import').waitFor();
  await look('import-question');
}

async function lesson(app, lang, look) {
  await restore(app, everyKindOfQuestion(), { settings: { lang } });
  await look('home-with-news');
  await app.startLesson();
  const seen = new Set();
  for (let step; (step = await app.step()); seen.add(step.kind)) {
    if (!seen.has(step.kind)) await look(`lesson-${step.kind}`);
    if (step.iso2 === 'CD' && !seen.has('swipe')) {
      await app.reply(step, false);
      await look('lesson-miss');
      await app.leaving(() => app.hurry(app.id('continue')));
    } else {
      await app.answer(step);
    }
  }
  expect([...seen].sort()).toEqual(['introduction', 'pair', 'pickFlag', 'pickName', 'swipe', 'typing']);
  await look('summary');
  await app.tap('summary-done');
  await look('home-done');
  await app.startLesson('resume-check');
  await look('check');
  await app.giveUp(await app.step());
  await look('dont-know');
  await app.hurry(app.id('continue'));
  await app.id('check-result').waitFor();
  await look('check-result');
  await app.tap('check-done', 'open-nemesis');
  await look('nemesis');
  await app.tap('start-fix');
  await app.id('counter').waitFor();
  await look('fix');
  await app.page.clock.fastForward(60_000);
  await app.id('fix-result').waitFor();
  await look('fix-result');
}

async function tabs(app, lang, look) {
  const { state } = playHistory({ days: 70, startAt: START.getTime() - 70 * DAY_MS });
  await restore(app, state, { settings: { lang } });
  await look('home');
  await app.tap('open-daily');
  await look('daily');
  const hidden = dailyFlag(utcDay(START.getTime()));
  await app.id('daily-search').fill(app.nameOf(hidden));
  await app.tap(`guess-${hidden}`);
  await app.id('daily-result').waitFor();
  await look('daily-result');
  await app.tap('back', 'tip-cup');
  await app.id('tip-small').waitFor();
  await look('tip');
  await app.tap('close-tip');
  for (const control of [
    'tab-map',
    'map-area-AF',
    'tab-medals',
    'show-achievements',
    'show-passport',
    'tab-atlas',
  ]) {
    await app.tap(control);
    await look(control);
  }
  await app.id('atlas-search').fill(app.nameOf('ZA'));
  await app.tap('atlas-row-ZA');
  await look('detail');
  await app.tap('back', 'tab-more');
  await look('more');
  for (const page of [
    'MindCard',
    'Notifications',
    'Language',
    'Theme',
    'Backup',
    'Parents',
    'CourseSettings',
  ]) {
    await app.tap(`open-${page}`);
    await look(page);
    if (page !== 'CourseSettings') await app.tap('back');
  }
  await app.tap('reset-progress');
  await look('reset');
}

/** Together these visit every screen, from a fresh install each, and call `look(name)` on it. */
export const TOURS = { firstSteps, lesson, tabs };
