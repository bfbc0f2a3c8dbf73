import { useAtom, useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { Meter } from '@/screens/backup/Meter';
import { openStorage, startupAtom } from '@/state/startup';
import { saveFaultAtom, saveFaultSetAsideAtom } from '@/state/storage';

import { DamageNotice } from './DamageNotice';
import { FaultPage } from './FaultPage';
import { leaveScreens } from './leaveScreens';
import { SaveFault, SaveFaultStrip } from './SaveFault';
import { ScreenBoundary } from './ScreenBoundary';
import { Unreadable } from './Unreadable';

/** Shows the app, or what went wrong in its place. */
export function Faults({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const startup = useAtomValue(startupAtom);
  const saveFault = useAtomValue(saveFaultAtom);
  const [setAside, putAside] = useAtom(saveFaultSetAsideAtom);
  const [mounts, setMounts] = useState(0);
  const backToStart = (): void => {
    void leaveScreens();
    putAside(true);
    setMounts(mounts + 1);
  };

  if (startup.status === 'failed') return <Unreadable cause={startup.cause} onRetry={openStorage} />;
  if (startup.status === 'newer') return <FaultPage fault="newer" detail={startup.cause} />;
  if (startup.status === 'upgrading') {
    return (
      <FaultPage fault="upgrading">
        <Meter label={t('faults.upgrading.working')} percent={startup.percent} />
      </FaultPage>
    );
  }
  if (startup.status === 'otherTab') return <FaultPage fault="otherTab" />;
  return (
    <>
      {saveFault && setAside && <SaveFaultStrip onPress={() => putAside(false)} />}
      <ScreenBoundary key={mounts}>{children}</ScreenBoundary>
      {saveFault && !setAside ? (
        <SaveFault cause={saveFault.cause} onRetry={saveFault.retry} onLeave={backToStart} />
      ) : (
        <DamageNotice />
      )}
    </>
  );
}
