import { fireEvent, render, screen } from '@testing-library/react-native';

import { LookProvider } from '@/components/LookProvider';

import { mapLayout } from './layout';
import { WorldTiles } from './WorldTiles';

const HIDDEN = { includeHiddenElements: true };

test('on a phone the world is a handful of views, and a touch opens the country under it', async () => {
  const layout = mapLayout('world', {}, 343);
  const onOpen = jest.fn();
  await render(<WorldTiles layout={layout} onOpen={onOpen} />, { wrapper: LookProvider });
  const world = screen.getByTestId('tile-map', HIDDEN);
  expect(world.queryAll(() => true).length).toBeLessThan(10);

  const touch = async (locationX, locationY) => {
    await fireEvent(world, 'pressIn', { nativeEvent: { locationX, locationY } });
    await fireEvent.press(world, { nativeEvent: {} });
  };
  const { left, top } = layout.tiles.find(({ iso2 }) => iso2 === 'TD');
  await touch(left + 1, top + layout.side - 1);
  await touch(0, layout.height);
  expect(onOpen.mock.calls).toEqual([['TD']]);
});
