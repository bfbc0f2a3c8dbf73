import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openStorage, startupAtom, unreadableAtom } from '@/state/startup';
import { saveFaultAtom } from '@/state/storage';

import { FailureDialog } from '@/components/feedback/FailureDialog';
import { FaultPage } from './FaultPage';
import { ScreenBoundary } from './ScreenBoundary';
import { Unreadable } from './Unreadable';

/** Shows the app, or what went wrong in its place. */
export function Faults({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const startup = useAtomValue(startupAtom);
  const unreadable = useAtomValue(unreadableAtom);
  const saveFault = useAtomValue(saveFaultAtom);

  if (unreadable !== null) return <Unreadable cause={unreadable} onRetry={saveFault?.retry ?? openStorage} />;
  if (startup.status === 'newer') return <FaultPage fault="newer" detail={startup.cause} />;
  if (startup.status === 'otherTab') return <FaultPage fault="otherTab" />;
  return (
    <>
      <ScreenBoundary>{children}</ScreenBoundary>
      {saveFault && (
        <FailureDialog
          title={t('faults.save.title')}
          message={t('faults.save.message')}
          detail={saveFault.cause}
          action={t('common.retry')}
          testID="save-fault"
          onAction={saveFault.retry}
        />
      )}
    </>
  );
}
