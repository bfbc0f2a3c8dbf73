import { countriesIn, countryOf } from '@/countries/catalog';

import { onDay } from './support/App';
import { expect, test } from './support/test';

test('one tap on Home sets the focus, with its count, and new flags come from there', async ({ app }) => {
  await app.openHome();
  await app.tap('start-with-OC');
  await expect(app.id('focus-known')).toHaveText('Oceania: you know 0 of 14');
  await app.startLesson();
  const questions = await app.finishLesson();
  expect(new Set(questions.map(({ iso2 }) => countryOf(iso2).continent))).toEqual(new Set(['OC']));
  const [, known] = await app.numbers('known-change');

  await app.restart();
  await expect(app.id('start-with-OC')).toBeChecked();
  await expect(app.id('focus-known')).toHaveText(`Oceania: you know ${known} of 14`);
  await app.tap('start-with-world');
  await expect(app.id('focus-known')).toBeHidden();
});

test('a check is left, resumed the next day and ended, and one tap teaches what it missed', async ({
  app,
}) => {
  await app.openHome();
  await app.tap('start-with-SA');
  await app.id('focus-known').waitFor();
  await app.startLesson('start-check');
  const asked = [];
  for (const correct of [true, false, true, true]) {
    asked.push(await app.step());
    await app.answer(asked.at(-1), correct);
  }
  await app.tap('leave');

  await app.restart(onDay(1));
  await expect(app.page.getByText('South America: 4 of 12 checked').filter({ visible: true })).toBeVisible();
  await app.startLesson('resume-check');
  await expect(app.id('counter')).toHaveText('5 of 12');
  asked.push(await app.step());
  await app.giveUp(asked.at(-1));
  await app.leaving(() => app.hurry(app.id('continue')));
  asked.push(...(await app.finishLesson()));
  const flags = asked.map(({ iso2 }) => iso2);
  expect(flags.toSorted()).toEqual(
    countriesIn('SA')
      .map(({ iso2 }) => iso2)
      .sort(),
  );
  expect(asked.filter(({ kind, options }) => kind !== 'pickName' || options.length !== 6)).toEqual([]);

  const missed = [flags[1], flags[4]];
  await expect(app.id('check-result')).toContainText('Right: 10 of 12');
  await expect(app.id('check-missed')).toHaveText(
    new RegExp(`\\.${missed.map((iso2) => app.nameOf(iso2)).join('')}$`),
  );
  await app.startLesson('learn-missed');
  for (const iso2 of missed) {
    const step = await app.step();
    expect(step).toMatchObject({ kind: 'introduction', iso2 });
    await app.answer(step);
  }
  await app.finishLesson();
  await expect(app.id('learned-count')).toHaveText('2');
  await app.tap('summary-done');
  await expect(app.id('resume-check')).toBeHidden();
  await expect(app.id('open-nemesis')).toContainText('No nemesis yet');
});
