import { act, render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';

import { InSightFirst } from './InSightFirst';

jest.useFakeTimers();

test.each([
  [250, 3],
  [-250, 0],
])('with %i points left, %i rows come at once and all of them soon after', async (left, inSight) => {
  const room = { taken: Dimensions.get('window').height - left, each: 100 };
  const rows = Array.from({ length: 20 }, (_, row) => <View key={row} testID="row" />);
  await render(
    <View>
      <InSightFirst room={room}>{rows}</InSightFirst>
    </View>,
  );
  expect(screen.queryAllByTestId('row')).toHaveLength(inSight);
  await act(() => jest.advanceTimersByTime(1000));
  expect(screen.getAllByTestId('row')).toHaveLength(20);
});
