import { expect } from '@playwright/test';

import { countryOf } from '@/countries/catalog';
import { translatorFor } from '@/i18n/translator';
import { DAY_MS } from '@/lib/calendar';

import { seeStep, solveStep } from '../../tools/web/step';
import { act } from './act';

export const START = new Date('2027-03-01T16:00:00+01:00');
export const onDay = (day) => new Date(START.getTime() + day * DAY_MS);

const ENDINGS = ['lesson-summary', 'fix-result', 'check-result', 'scan-result', 'tab-home'];

/** The same questions on every run, and other ones after each reload. */
function seedRandom() {
  sessionStorage.loads = Number(sessionStorage.loads ?? 0) + 1;
  let state = Math.imul(Number(sessionStorage.loads), 0x9e3779b1) >>> 0;
  Math.random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

const optionFor = ({ right, options }, correct) => (correct ? right : (right + 1) % options.length);

/** The app as a learner uses it, on a clock that runs but can be moved. */
export class App {
  language = 'en';

  constructor(page) {
    this.page = page;
  }

  /** The visible element with this test id. */
  id(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async tap(...testIds) {
    for (const testId of testIds) await this.id(testId).click();
  }

  async open({ time = START, url = '/' } = {}) {
    await this.page.addInitScript(seedRandom);
    await this.page.clock.install({ time });
    await this.page.goto(url);
  }

  /** A fresh install, past onboarding. */
  async openHome(options) {
    await this.open(options);
    await this.tap('skip-mindscan');
    await expect(this.id('tab-home')).toBeVisible();
  }

  /** Closes the app and opens it again, at another time if one is given. */
  async restart(time) {
    if (time) await this.page.clock.setSystemTime(time);
    await this.page.reload();
    await expect(this.id('tab-home')).toBeVisible();
  }

  /** From here on, time moves only when the test moves it. */
  async stopClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 60_000);
  }

  /** Sets the browser's font size to 200%. Call it before opening the app. */
  async doubleTextSize() {
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Page.enable');
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  }

  async setHidden(hidden) {
    await this.page.evaluate(
      (state) => {
        Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      hidden ? 'hidden' : 'visible',
    );
  }

  nameOf(iso2) {
    return countryOf(iso2).names[this.language];
  }

  /** The step on screen, with its flag as `iso2` and the place of its right option. Null once there is none. */
  async step() {
    const showing = await this.page.evaluate(seeStep);
    if (showing) return this.solve(showing);
    const ended = ENDINGS.map((id) => `[data-testid="${id}"]`);
    await this.page
      .locator(['[data-testid^="step-"]', ...ended].join())
      .filter({ visible: true })
      .first()
      .waitFor();
    const seen = await this.page.evaluate(seeStep);
    return seen && this.solve(seen);
  }

  solve(seen) {
    const step = solveStep(seen, this.language);
    if (step.kind !== 'continent') return step;
    return {
      ...step,
      right: step.options.indexOf(
        translatorFor(this.language)(`continents.${countryOf(step.iso2).continent}`),
      ),
    };
  }

  /** Taps without waiting out the guard against double taps in real time. */
  async hurry(control) {
    await this.page.clock.fastForward(300);
    await control.click();
  }

  /** Runs `leave`, and waits until the step it left is gone. */
  async leaving(leave) {
    const step = await this.page.locator('[data-testid^="step-"]').elementHandle();
    await leave();
    await step.waitForElementState('hidden');
  }

  async startLesson(control = 'start-lesson') {
    await this.tap(control);
    await this.id('counter').waitFor();
  }

  /** The numbers in an element's text, or in its spoken label. */
  async numbers(testId) {
    const text = await this.id(testId).evaluate((element) => element.ariaLabel ?? element.textContent);
    return text.match(/\d+/g).map(Number);
  }

  /** Passes any introductions. */
  async nextQuestion() {
    for (;;) {
      const step = await this.step();
      if (step?.kind !== 'introduction') return step;
      await this.answer(step);
    }
  }

  /** Answers, and stops at the feedback. */
  async reply(step, correct) {
    if (step.kind === 'typing') {
      await this.id('typed-answer').fill(correct ? this.nameOf(step.iso2) : '');
      await this.tap('check-typed');
    } else {
      await this.hurry(this.id('answer').nth(optionFor(step, correct)));
    }
    await this.id(correct ? 'right' : 'continue').waitFor();
  }

  /** Answers a question or passes an introduction, and moves on. It is the quick way, and `reply` the one by tap. */
  async answer(step, correct = true) {
    const { page } = this;
    const pass = (press) => page.evaluate(act, { press, goes: press });
    if (step.kind === 'introduction') return pass('introduction-next');
    const shows = correct ? 'right' : 'continue';
    if (step.kind === 'typing') await this.reply(step, correct);
    else await page.evaluate(act, { press: 'answer', nth: optionFor(step, correct), shows });
    if (!correct) return pass('continue');
    await page.clock.fastForward(700);
    await page.evaluate(act, { goes: 'right' });
  }

  /** Says "I don't know", and stops at what follows: the answer, or the introduction of a new flag. */
  async giveUp(step) {
    await this.leaving(() => this.hurry(this.id(step.kind === 'typing' ? 'check-typed' : 'dont-know')));
  }

  /** Plays to the summary, and returns the questions. `knows(step, index)` decides each answer. */
  async finishLesson(knows = () => true) {
    const questions = [];
    for (let step; (step = await this.nextQuestion()); questions.push(step)) {
      await this.answer(step, knows(step, questions.length));
    }
    return questions;
  }
}
