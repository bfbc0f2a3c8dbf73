// notify-kit's own JavaScript runs, validators included; only its native module is replaced.
const WORDS = { title: 'Title', body: 'Body', channel: 'Reminders' };
const AUTHORISED = 1;

function phoneOn(os) {
  jest.resetModules();
  const { Platform, TurboModuleRegistry, DeviceEventEmitter } = jest.requireActual('react-native');
  Platform.OS = os;
  const native = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    requestPermission: jest.fn(async () => ({ authorizationStatus: AUTHORISED })),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: AUTHORISED })),
    isChannelBlocked: jest.fn(async () => false),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
  };
  const getEnforcing = TurboModuleRegistry.getEnforcing;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) => (name === 'NotifeeApiModule' ? native : getEnforcing(name)));
  const openURL = jest.fn();
  jest.doMock('expo-linking', () => ({ openURL }));
  return { native, openURL, events: DeviceEventEmitter, ...jest.requireActual('./index') };
}

describe.each(['ios', 'android'])('on %s', (os) => {
  test('the daily reminder repeats and the comeback note does not, both without exact alarms', async () => {
    const { native, reminders } = phoneOn(os);
    const { AlarmType, RepeatFrequency } = jest.requireActual('react-native-notify-kit');
    const timestamp = Date.now() + 60_000;
    await reminders.schedule('daily', timestamp, WORDS);
    await reminders.schedule('comeback', timestamp, WORDS);
    const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
    expect(native.createTriggerNotification.mock.calls).toMatchObject([
      [
        { id: 'daily', title: 'Title', body: 'Body' },
        { timestamp, repeatFrequency: RepeatFrequency.DAILY, alarmManager },
      ],
      [{ id: 'comeback' }, { timestamp, repeatFrequency: RepeatFrequency.NONE, alarmManager }],
    ]);
    expect(native.requestPermission).not.toHaveBeenCalled();
  });

  test('a reminder makes the phone’s usual sound', async () => {
    const { native, reminders } = phoneOn(os);
    await reminders.schedule('daily', Date.now() + 60_000, WORDS);
    expect(native.createTriggerNotification.mock.lastCall[0][os].sound).toBe('default');
  });

  test('cancelling names the reminder', async () => {
    const { native, reminders } = phoneOn(os);
    await reminders.cancel('daily');
    const calls = [
      ...native.cancelNotification.mock.calls,
      ...native.cancelAllNotificationsWithIds.mock.calls,
    ];
    expect(calls.map(([ids]) => [ids].flat())).toEqual([['daily']]);
  });

  test.each([
    [-1, 'unasked'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('authorisation status %i is %s', async (authorizationStatus, expected) => {
    const { native, reminders } = phoneOn(os);
    native.requestPermission.mockResolvedValue({ authorizationStatus });
    native.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    expect(await reminders.checkPermission()).toBe(expected);
    expect(native.requestPermission).not.toHaveBeenCalled();
    expect(await reminders.requestPermission()).toBe(expected);
  });

  test('a tap opens Home, and a dismissal does not', () => {
    const { openURL, events, registerReminderTaps } = phoneOn(os);
    const { EventType } = jest.requireActual('react-native-notify-kit');
    registerReminderTaps();
    events.emit('app.notifee.notification-event', { type: EventType.DISMISSED });
    events.emit('app.notifee.notification-event', { type: EventType.PRESS });
    expect(openURL.mock.calls).toEqual([['flaglearning://home']]);
  });
});

test('on Android a reminder has a named channel, launches the app, and a silenced channel is a denial', async () => {
  const { native, reminders } = phoneOn('android');
  await reminders.schedule('daily', Date.now() + 60_000, WORDS);
  const [channel] = native.createChannel.mock.lastCall;
  expect(channel).toMatchObject({ name: 'Reminders', sound: 'default' });
  expect(native.createTriggerNotification.mock.lastCall[0].android).toMatchObject({
    channelId: channel.id,
    pressAction: { launchActivity: 'default' },
  });
  native.isChannelBlocked.mockResolvedValue(true);
  expect(await reminders.checkPermission()).toBe('denied');
});
