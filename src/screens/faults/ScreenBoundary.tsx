import { Component, type ReactNode } from 'react';

import { Button } from '@/components/button/Button';
import { useTranslation } from '@/i18n/useTranslation';
import { TransferButton } from '@/screens/backup/TransferButton';

import { FaultPage } from './FaultPage';
import { leaveScreens } from './leaveScreens';

/** Export is here too, in case it is Home that throws. */
function ScreenFault({ cause, onLeft }: { cause: string; onLeft: () => void }): ReactNode {
  const { t } = useTranslation();
  const leave = (): void => void leaveScreens().finally(onLeft);
  return (
    <FaultPage fault="screen" detail={cause}>
      <Button label={t('faults.screen.home')} testID="leave-fault" onPress={leave} />
      <TransferButton direction="export" tone="plain" />
    </FaultPage>
  );
}

interface Caught {
  cause: string | null;
}

/** Catches a screen that throws. Leaving mounts the app anew, on its first screen. */
export class ScreenBoundary extends Component<{ children: ReactNode }, Caught> {
  state: Caught = { cause: null };

  static getDerivedStateFromError(error: unknown): Caught {
    return { cause: String(error) };
  }

  render(): ReactNode {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return <ScreenFault cause={cause} onLeft={() => this.setState({ cause: null })} />;
  }
}
