import { useAtom, useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { Headline } from '@/components/feedback/Headline';
import { PageBar } from '@/components/layout/PageBar';
import { Screen } from '@/components/layout/Screen';
import { Group } from '@/components/settings/Group';
import { SwitchRow } from '@/components/settings/rows';
import { StandInPanel } from '@/components/settings/StandInPanel';
import { Text } from '@/components/text/Text';
import { useTranslation } from '@/i18n/useTranslation';
import {
  hasReminders,
  openReminderSettings,
  remindersBlockedAtom,
  reminderStandIn,
  type ReminderToggle,
  switchReminder,
} from '@/state/reminders';
import { changeSettings, settingsAtom } from '@/state/settings';

import { TimeRow } from './TimeRow';

function ReminderRow({ toggle, kind }: { toggle: ReminderToggle; kind: 'daily' | 'comeback' }): ReactNode {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  // The toggle shows on while the phone asks for permission.
  const [asking, setAsking] = useState(false);
  return (
    <SwitchRow
      title={t(`notifications.${kind}`)}
      description={t(`notifications.${kind}Help`)}
      testID={`reminder-${kind}`}
      on={settings[toggle] || asking}
      onChange={async (on) => {
        setAsking(on);
        await switchReminder(toggle, on);
        setAsking(false);
      }}
    />
  );
}

function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const { reminderOn, reminderTime } = useAtomValue(settingsAtom);
  const [blocked, setBlocked] = useAtom(remindersBlockedAtom);
  const dismiss = (): void => setBlocked(false);
  return (
    <>
      <Group>
        <ReminderRow toggle="reminderOn" kind="daily" />
        {reminderOn && (
          <TimeRow
            title={t('notifications.time')}
            time={reminderTime}
            onChange={(time) => changeSettings({ reminderTime: time })}
          />
        )}
      </Group>
      <Group>
        <ReminderRow toggle="comebackOn" kind="comeback" />
      </Group>
      <Text variant="caption" centred>
        {t('notifications.local')}
      </Text>
      {reminderStandIn && <StandInPanel standIn={reminderStandIn} />}
      {blocked && (
        <Dialog
          title={t('notifications.blockedTitle')}
          message={t('notifications.blocked')}
          onDismiss={dismiss}
          testID="reminders-blocked"
        >
          <Button label={t('notifications.openSettings')} onPress={openReminderSettings} />
          <Button tone="plain" label={t('common.close')} onPress={dismiss} />
        </Dialog>
      )}
    </>
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen bar={<PageBar title={t('more.notifications')} />}>
      {hasReminders ? <ReminderSettings /> : <Headline mood="sleepy" title={t('notifications.phoneOnly')} />}
    </Screen>
  );
}
