import { openSettings, openURL } from 'expo-linking';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';

import { linkTo } from '@/features/links';
import type { Permission, Reminders } from '@/features/reminders/types';
import type { StandInSwitch } from '@/features/standIn';

import { NOTIFICATION_ICON } from './icon';

const CHANNEL_ID = 'reminders';

/** The library plays none unless it is named: on iOS, on an Android channel, and before Android had channels. */
const sound = 'default';

async function permissionIn({ authorizationStatus }: NotificationSettings): Promise<Permission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  // Android lets people silence one channel and leave the app's permission on.
  const allowed =
    authorizationStatus >= AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL_ID));
  return allowed ? 'granted' : 'denied';
}

/** Null where a build has none. */
export const reminders: Reminders | null = {
  requestPermission: async () =>
    permissionIn(await notifee.requestPermission({ badge: false, carPlay: false })),
  checkPermission: async () => permissionIn(await notifee.getNotificationSettings()),
  openSettings,
  async schedule(kind, time, { title, body, channel }) {
    await notifee.createChannel({ id: CHANNEL_ID, name: channel, sound });
    await notifee.createTriggerNotification(
      {
        id: kind,
        title,
        body,
        ios: { sound },
        android: { channelId: CHANNEL_ID, smallIcon: NOTIFICATION_ICON, sound },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: time,
        repeatFrequency: kind === 'daily' ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
        // The library's default is an exact alarm, which needs a permission that the app blocks.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },
  cancel: (kind) => notifee.cancelNotification(kind),
};

export const reminderStandIn: StandInSwitch | null = null;

async function openHomeOnTap({ type }: Event): Promise<void> {
  if (type === EventType.PRESS) await openURL(linkTo('home'));
}

export function registerReminderTaps(): void {
  notifee.onBackgroundEvent(openHomeOnTap);
  notifee.onForegroundEvent(openHomeOnTap);
}
