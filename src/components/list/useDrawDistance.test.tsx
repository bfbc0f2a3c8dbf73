import { act, renderHook } from '@testing-library/react-native';

import { useDrawDistance } from './useDrawDistance';

test('a list draws ahead only once it has stood still, and never during a search', async () => {
  jest.useFakeTimers();
  const { result, rerender } = await renderHook(useDrawDistance, { initialProps: false });
  const nowAndLater = async () => {
    const now = result.current;
    await act(() => jest.advanceTimersByTime(1000));
    return [now, result.current];
  };
  expect(await nowAndLater()).toEqual([0, 1000]);
  await rerender(true);
  expect(await nowAndLater()).toEqual([0, 0]);
  await rerender(false);
  expect(await nowAndLater()).toEqual([0, 1000]);
});
