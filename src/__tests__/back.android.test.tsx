import {
  answerOne,
  earnNemesis,
  happen,
  isShown,
  openFresh,
  openHome,
  pass,
  press,
  storedAnswers,
} from './phone';

import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { sessionAtom } from '@/state/session';
import { store } from '@/state/store';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
const back = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(() => exitApp.mockClear());

test('Back leaves a lesson with its answers stored, and leaves the app only from Home', async () => {
  await openHome();
  await press('start-lesson');
  await answerOne(false);
  await back();
  expect([isShown('leave'), isShown('start-lesson'), store.get(sessionAtom)]).toEqual([false, true, null]);
  expect(await storedAnswers()).toEqual([{ correct: 0 }]);

  await press('tab-more');
  await back();
  expect(isShown('start-lesson')).toBe(true);
  expect(exitApp).not.toHaveBeenCalled();
  await back();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('Back ends a Fix, and returns to the Nemesis list', async () => {
  await openHome();
  await earnNemesis();
  await press('start-fix');
  expect(isShown('counter')).toBe(true);
  await back();
  expect([isShown('counter'), isShown('nemesis'), store.get(sessionAtom)]).toEqual([false, true, null]);
});

test('Back in MindScan returns to onboarding, and MindScan can be taken afresh', async () => {
  await openFresh();
  await press('take-mindscan');
  await answerOne(true);
  await back();
  expect([isShown('scan-dots'), isShown('onboarding')]).toEqual([false, true]);
  await press('take-mindscan');
  expect(store.get(sessionAtom).summary.answered).toBe(0);
  expect(exitApp).not.toHaveBeenCalled();
});

test('Back closes the tip sheet, and not the tab beneath it', async () => {
  await openHome();
  await press('tab-more', 'tip-cup');
  expect(screen.getByRole('button', { name: 'Small coffee, $0.99' })).toBeOnTheScreen();
  await back();
  expect([isShown('tip-sheet'), isShown('open-Parents')]).toEqual([false, true]);
  expect(exitApp).not.toHaveBeenCalled();
});

test('Back on MindScan’s result opens Home, and a retake returns to More', async () => {
  await openFresh();
  await press('take-mindscan');
  await answerOne(true);
  await press('skip-scan');
  expect(isShown('scan-result')).toBe(true);
  await back();
  await pass();
  expect([isShown('onboarding'), isShown('start-lesson')]).toEqual([false, true]);

  await press('tab-more', 'open-Rescan');
  await answerOne(true);
  await back();
  expect([isShown('scan-dots'), isShown('open-Rescan'), store.get(sessionAtom)]).toEqual([false, true, null]);
  expect(exitApp).not.toHaveBeenCalled();
});

test('Back leaves a check, which then carries on', async () => {
  await openHome();
  await press('start-check');
  await answerOne(true);
  await back();
  await press('resume-check');
  expect(screen.getByTestId('counter')).toHaveTextContent('2 of 195');
});
