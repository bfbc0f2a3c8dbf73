import { mount, openLink, pass, press, storedAnswers } from './__tests__/phone';

import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { paramsAtom } from './state/courseViews';
import { sessionAtom } from './state/session';
import { store } from './state/store';

function rightOption(step) {
  return step.kind === 'swipe' ? Number(step.claimed === step.iso2) : step.options.indexOf(step.iso2);
}

test('the phone’s code, on real SQLite: onboarding, links, a whole lesson and every tab', async () => {
  await openLink('flaglearning://atlas/JP');
  await mount();

  // The link that started the app has waited for onboarding.
  await press('skip-mindscan');
  expect(screen.getByText('Tokyo')).toBeOnTheScreen();
  await openLink('flaglearning://nemesis');
  expect(screen.getByTestId('nemesis')).toBeOnTheScreen();
  await openLink('flaglearning://daily');
  expect(screen.getByTestId('daily')).toBeOnTheScreen();
  await openLink('flaglearning://atlas/%E0%A4%A');

  await press('start-lesson');
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  let steps = 0;
  let questions = 0;
  for (let step; (step = store.get(sessionAtom).step); steps++) {
    if (step.kind === 'introduction') {
      await press('introduction-next');
    } else {
      await press(screen.getAllByTestId('answer')[rightOption(step)]);
      questions++;
    }
    await pass(1000);
    await pass(1000);
  }
  expect(screen.getByTestId('accuracy')).toHaveTextContent('100%');
  expect(questions).toBeGreaterThan(0);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(questions);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(steps);
  expect(await storedAnswers()).toEqual(Array(questions).fill({ correct: 1 }));

  await press('summary-done');
  for (const [tab, landmark] of [
    ['atlas', 'atlas-search'],
    ['map', 'tile-map'],
    ['medals', 'medals-EU'],
    ['more', 'typing-mode'],
  ]) {
    await press(`tab-${tab}`);
    expect(screen.getByTestId(landmark, { includeHiddenElements: true })).toBeOnTheScreen();
  }
  await press('open-CourseSettings');
  const { lessonLength } = store.get(paramsAtom);
  await fireEvent(screen.getByTestId('lessonLength-slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pass(1000);
  expect(screen.getByTestId('lessonLength-value')).toHaveTextContent(String(lessonLength + 1));
  expect(screen.getByTestId('auto-adjust')).not.toBeChecked();
});
