import { act, renderHook } from '@testing-library/react-native';

import { useSettled } from './useSettled';

test('a screen settles some time after its first frame, and never while it is busy', async () => {
  jest.useFakeTimers();
  const { result, rerender } = await renderHook(useSettled, { initialProps: false });
  const nowAndLater = async () => {
    const now = result.current;
    await act(() => jest.advanceTimersByTime(1000));
    return [now, result.current];
  };
  expect(await nowAndLater()).toEqual([false, true]);
  await rerender(true);
  expect(await nowAndLater()).toEqual([false, false]);
  await rerender(false);
  expect(await nowAndLater()).toEqual([false, true]);
});
