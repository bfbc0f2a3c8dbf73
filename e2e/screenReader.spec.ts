import { courseWith, dueCard } from './support/courses';
import { restore } from './support/restore';
import { expect, test } from './support/test';

test('check 12: each option is announced with its position, and nothing needs a swipe', async ({
  app,
  page,
}) => {
  const cards = [dueCard('JP', { level: 'swipe' }), ...['BR', 'CA', 'KE', 'SE'].map((iso2) => dueCard(iso2))];
  await restore(app, courseWith(cards, { params: { newPerDay: 0 } }));
  await app.startLesson();
  let step = await app.step();
  let previous;
  let swiped = false;
  while (!swiped || step.kind !== 'pickFlag') {
    if (step.kind === 'swipe') {
      await expect(app.id('step-swipe').getByRole('button', { name: /^(Yes|No)$/ })).toHaveCount(2);
      swiped = true;
    }
    await app.answer(step);
    [previous, step] = [step, await app.step()];
    await expect(app.id('prompt')).toBeFocused();
    await expect(app.id('prompt')).toHaveAccessibleName(
      new RegExp(`^Right! It was: ${app.nameOf(previous.iso2)}`),
    );
  }

  const total = step.options.length;
  for (const [index, iso2] of step.options.entries()) {
    const option = page.getByRole('button', { name: `Flag, option ${index + 1} of ${total}`, exact: true });
    await expect(option).toHaveAccessibleDescription(/\w{3,}.*\./);
    await expect(option).not.toHaveAccessibleDescription(new RegExp(app.nameOf(iso2)));
  }
  await app.reply(step, false);
  await expect(app.id('prompt')).toBeFocused();
  await expect(app.id('prompt')).toHaveAccessibleName(
    new RegExp(`^Not quite The answer is: ${app.nameOf(step.iso2)}`),
  );
});

test('a lesson can be finished by keyboard alone', async ({ app, page }) => {
  const press = async (control) => {
    await expect(control).toBeEnabled();
    for (let tabs = 0; !(await control.evaluate((el) => el === document.activeElement)); tabs++) {
      expect(tabs).toBeLessThan(20);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Enter');
  };
  await app.open();
  await press(app.id('skip-mindscan'));
  await press(app.id('start-lesson'));
  await app.id('counter').waitFor();
  let asked = 0;
  for (let step; (step = await app.step());) {
    let control = app.id(step.kind === 'miss' ? 'continue' : 'introduction-next');
    if (step.options.length > 0) {
      control = app.id('answer').nth((step.right + Number(++asked === 2)) % step.options.length);
    }
    await app.leaving(() => press(control));
  }
  await expect(app.id('accuracy')).toHaveText('93%');
  await press(app.id('summary-done'));
  await expect(app.id('tab-home')).toBeVisible();
});

test('at 200% a long name breaks between syllables, and is still read and found whole', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.doubleTextSize();
  await restore(app, courseWith([]), { settings: { lang: 'de' } });
  await app.tap('tab-atlas');
  await app.id('atlas-search').fill('Äquatorialguinea');
  await app.tap('atlas-row-GQ');
  const heading = page.getByRole('heading', { name: 'Äquatorialguinea', exact: true });
  expect(await heading.textContent()).toBe('Äquatorialguinea');
  const hyphens = await heading
    .locator('span')
    .evaluateAll((breaks) => breaks.filter((one) => one.offsetWidth > 0).length);
  expect(hyphens).toBe(1);
});
