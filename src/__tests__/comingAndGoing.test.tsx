import {
  answerOne,
  earnNemesis,
  happen,
  isShown,
  mount,
  moveTo,
  openHome,
  openLink,
  pass,
  press,
  storedAnswers,
} from './phone';

import { screen } from '@testing-library/react-native';

import { reminders } from '@/services/reminders';
import { sessionAtom } from '@/state/session';
import { switchReminder } from '@/state/reminders';
import { changeSettings, settingsAtom } from '@/state/settings';
import { store } from '@/state/store';

test('a second mount keeps settings and reminders, and follows its own link once', async () => {
  await openHome();
  await happen(() => changeSettings({ lang: 'de', theme: 'dark' }));
  await happen(() => switchReminder('reminderOn', true));
  await openLink('flaglearning://nemesis');
  const settings = store.get(settingsAtom);
  await screen.unmount();

  await openLink('flaglearning://atlas/JP');
  await mount();
  expect(screen.getByText('Tokio')).toBeOnTheScreen();
  expect(store.get(settingsAtom)).toEqual(settings);
  expect([...reminders.scheduled.keys()]).toEqual(['daily']);

  await screen.unmount();
  await mount();
  expect(isShown('start-lesson')).toBe(true);
});

test('a link during a lesson keeps its answers, and one under the tip sheet closes the sheet', async () => {
  await openHome();
  await press('start-lesson');
  await answerOne(false);
  await openLink('flaglearning://daily');
  expect([isShown('daily'), store.get(sessionAtom)]).toEqual([true, null]);
  expect(await storedAnswers()).toEqual([{ correct: 0 }]);

  await press('back', 'tab-more', 'tip-cup');
  await openLink('flaglearning://home');
  expect([isShown('tip-sheet'), isShown('start-lesson')]).toEqual([false, true]);
});

test('the Fix timer stands still in the background, and runs out after the return', async () => {
  await openHome();
  await earnNemesis();
  await press('start-fix');
  await pass(10_000);
  const secondsLeft = () => Number.parseInt(screen.getByTestId('counter').children.join(''), 10);
  await moveTo('background');
  const left = secondsLeft();
  expect(left).toBeLessThanOrEqual(50);
  await pass(120_000);
  expect(secondsLeft()).toBe(left);

  await moveTo('active');
  await pass((left - 3) * 1000);
  expect(isShown('fix-result')).toBe(false);
  await pass(3000);
  await pass();
  expect(isShown('fix-result')).toBe(true);
});

test('the native stack keeps its parent under the tip sheet, and goes back only from the edge', async () => {
  await openHome();
  await press('tab-more', 'open-CourseSettings');
  const edgeOnly = screen.container.queryAll(({ props }) => props.fullScreenSwipeEnabled === 'false');
  expect(edgeOnly).toHaveLength(2);

  await press('back', 'tip-cup');
  let wrapper = screen.getByTestId('tab-more', { includeHiddenElements: true });
  while (!wrapper.props['aria-hidden']) wrapper = wrapper.parent;
  expect(wrapper.props.collapsable).toBe(false);
  await press('close-tip');
});
