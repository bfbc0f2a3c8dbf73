import { render, screen } from '@testing-library/react-native';

import { LookProvider } from '@/components/LookProvider';
import { hookPart } from '@/countries/hooks';

import { Flag } from './Flag';

test.each([
  [false, 1],
  [true, 0],
])('a flag with asked=%s has %i rings', async (asked, rings) => {
  await render(<Flag iso2="CA" box={{ width: 300, height: 200 }} ringed={hookPart('CA')} asked={asked} />, {
    wrapper: LookProvider,
  });
  expect(screen.queryAllByTestId('ring', { includeHiddenElements: true })).toHaveLength(rings);
});
