import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { LookProvider } from '@/components/LookProvider';

import { Dialog } from './Dialog';

test('a dialog scrolls only within the safe area', async () => {
  await render(
    <SafeAreaInsetsContext value={{ top: 59, bottom: 34, left: 1, right: 2 }}>
      <Dialog title="Start again?" message="All is erased." onDismiss={() => {}} />
    </SafeAreaInsetsContext>,
    { wrapper: LookProvider },
  );
  const [scroller] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  expect(scroller.parent).toHaveStyle({ paddingTop: 59, paddingBottom: 34, paddingLeft: 1, paddingRight: 2 });
});
