import { happen, isShown, openHome, pass, press } from './phone';

import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import { send } from '@/state/course';
import { paramsAtom } from '@/state/courseViews';
import { sessionAtom } from '@/state/session';
import { store } from '@/state/store';

const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);
const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};

test('a second half that a busy phone delivers before the shield is drawn does nothing', async () => {
  await openHome();
  const tap = (testId) =>
    fireEvent.press(screen.getByTestId(testId), { nativeEvent: { pageX: 90, pageY: 300 } });
  await press('tab-more');
  await tap('open-CourseSettings');
  await pass(180);
  await tap('auto-adjust');
  await pass();
  expect(screen.getByTestId('auto-adjust')).toBeChecked();
  await tap('auto-adjust');
  await pass();
  expect(screen.getByTestId('auto-adjust')).not.toBeChecked();
  expect(isShown('tap-shield')).toBe(false);
});

test('a screen reader moves each slider by that slider’s own step', async () => {
  await openHome();
  await press('tab-more', 'open-CourseSettings');
  const swipe = async (param, actionName) => {
    const before = store.get(paramsAtom)[param];
    await fireEvent(screen.getByTestId(`${param}-slider`), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await pass();
    return store.get(paramsAtom)[param] - before;
  };
  expect(await swipe('lessonLength', 'increment')).toBe(1);
  expect(await swipe('reviewCap', 'decrement')).toBe(-5);
  expect(await swipe('similarity', 'increment')).toBeCloseTo(0.1);
  expect(screen.getByTestId('similarity-slider')).toHaveAccessibilityValue({
    min: 0,
    max: 100,
    now: 60,
    text: '60%',
  });
});

test('a step that appears under an open keyboard stays above it', async () => {
  await openHome();
  await press('start-lesson');
  const around = () => ancestorsOf(screen.getByTestId('step-introduction'));
  const avoider = around().find((view) => styleOf(view).paddingBottom === 0);
  await fireEvent(avoider, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 640 } },
  });
  const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await happen(() => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 400, height: 240 } }));

  const first = store.get(sessionAtom).step.id;
  await happen(() => send({ type: 'next', stepId: first }));
  expect(store.get(sessionAtom).step.id).not.toBe(first);
  expect(ancestorsOf(screen.getByTestId(/^step-/)).map((view) => styleOf(view).paddingBottom)).toContain(240);
});

test('the atlas, under the top bar, stays above an open keyboard', async () => {
  await openHome();
  await press('tab-atlas');
  const layOut = (view, height) =>
    fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height } } });
  await layOut(
    ancestorsOf(screen.getByTestId('streak')).find(({ props }) => props.role === 'banner'),
    70,
  );
  await layOut(screen.getByTestId('atlas'), 510);
  const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await happen(() => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: 400, height: 240 } }));
  expect(styleOf(screen.getByTestId('atlas')).paddingBottom).toBe(70 + 510 - 400);
});
