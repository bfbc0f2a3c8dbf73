import type { ReactNode } from 'react';

import { Button } from '@/components/button/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { useTranslation } from '@/i18n/useTranslation';
import { answerReminderOffer } from '@/state/reminders';

export function ReminderOffer(): ReactNode {
  const { t } = useTranslation();
  const decline = (): Promise<void> => answerReminderOffer(false);
  return (
    <Dialog
      title={t('notifications.offerTitle')}
      message={t('notifications.offer')}
      onDismiss={decline}
      testID="reminders-offer"
    >
      <Button
        label={t('notifications.turnOn')}
        testID="reminders-accept"
        onPress={() => answerReminderOffer(true)}
      />
      <Button tone="plain" label={t('notifications.notNow')} testID="reminders-decline" onPress={decline} />
    </Dialog>
  );
}
