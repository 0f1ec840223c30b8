import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { Push } from '../../src/domain/interfaces/PushGateway';
import { createSystemNotifier } from '../../src/infrastructure/adapters/phone/createSystemNotifier';
import { toSystemNotification } from '../../src/infrastructure/adapters/phone/notificationPayload';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AndroidImportance: { DEFAULT: 3, HIGH: 4 },
  AndroidStyle: { BIGTEXT: 1 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    cancelDisplayedNotifications: jest.fn(),
    createChannels: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const nativeModule = jest.mocked(notifee);

const PUSH: Push = {
  id: 'push-1',
  title: 'Water off',
  text: 'Until 2 PM',
  targetType: 'announcement',
  targetId: 'announcement-1',
  isUrgent: false,
  collapseKey: 'announcement-1',
};
const TAP_EVENT = { type: EventType.PRESS, detail: { notification: toSystemNotification(PUSH) } };

async function showPush(overrides: Partial<Push>): Promise<Notification | undefined> {
  await createSystemNotifier().showNotification({ ...PUSH, ...overrides });
  return nativeModule.displayNotification.mock.lastCall?.[0];
}

function findChannel(notification: Notification | undefined) {
  const channels = nativeModule.createChannels.mock.lastCall?.[0];
  return channels?.find(channel => channel.id === notification?.android?.channelId);
}

function setUpNotifier() {
  const notifier = createSystemNotifier();
  return {
    notifier,
    listener: jest.fn(),
    emitForegroundEvent: nativeModule.onForegroundEvent.mock.lastCall![0],
    emitBackgroundEvent: nativeModule.onBackgroundEvent.mock.lastCall![0],
  };
}

function mockLaunchByTap(): void {
  const { notification } = TAP_EVENT.detail;
  nativeModule.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });
}

async function waitForInitialNotification(): Promise<void> {
  await nativeModule.getInitialNotification.mock.results.at(-1)?.value;
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getInitialNotification.mockResolvedValue(null);
});
afterEach(() => jest.restoreAllMocks());

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('maps authorizationStatus %i to %s', async (authorizationStatus, expectedState) => {
  const settings = { authorizationStatus } as NotificationSettings;
  nativeModule.getNotificationSettings.mockResolvedValue(settings);

  expect(await createSystemNotifier().getPermissionState()).toBe(expectedState);
});

describe('showNotification', () => {
  it('uses a high-importance channel for an urgent push', async () => {
    const notification = await showPush({ isUrgent: true });

    expect(findChannel(notification)?.importance).toBe(AndroidImportance.HIGH);
  });

  it('uses a default-importance channel for any other push', async () => {
    const notification = await showPush({ isUrgent: false });

    expect(findChannel(notification)?.importance).toBe(AndroidImportance.DEFAULT);
  });

  it('marks an urgent push as time-sensitive on iOS', async () => {
    expect(await showPush({ isUrgent: true })).toHaveProperty(
      'ios.interruptionLevel',
      'timeSensitive',
    );
  });

  it('uses collapseKey as the notification id', async () => {
    expect(await showPush({ collapseKey: 'conversation-7' })).toHaveProperty(
      'id',
      'conversation-7',
    );
  });

  it('escapes HTML on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await showPush({ text: '<b>A & B\nC' })).toHaveProperty('body', '&lt;b>A &amp; B<br>C');
  });

  it('leaves the text unchanged on iOS', async () => {
    expect(await showPush({ text: '<b>A & B\nC' })).toHaveProperty('body', '<b>A & B\nC');
  });

  it('omits the expanded style for empty text, which the library rejects', async () => {
    expect(await showPush({ text: '' })).not.toHaveProperty('android.style');
  });
});

describe('onOpen', () => {
  it('reports a tap in the foreground', () => {
    const { notifier, listener, emitForegroundEvent } = setUpNotifier();
    notifier.onOpen(listener);

    emitForegroundEvent(TAP_EVENT);

    expect(listener).toHaveBeenCalledWith(PUSH);
  });

  it('reports a tap in the background', async () => {
    const { notifier, listener, emitBackgroundEvent } = setUpNotifier();
    notifier.onOpen(listener);

    await emitBackgroundEvent(TAP_EVENT);

    expect(listener).toHaveBeenCalledWith(PUSH);
  });

  it('reports the tap that launched the app', async () => {
    mockLaunchByTap();
    const { notifier, listener } = setUpNotifier();

    notifier.onOpen(listener);
    await waitForInitialNotification();

    expect(listener).toHaveBeenCalledWith(PUSH);
  });

  it('reports a tap that preceded the subscription', async () => {
    const { notifier, listener, emitBackgroundEvent } = setUpNotifier();
    await emitBackgroundEvent(TAP_EVENT);

    notifier.onOpen(listener);

    expect(listener).toHaveBeenCalledWith(PUSH);
  });

  it('reports a launch tap once when it also arrives as an event', async () => {
    mockLaunchByTap();
    const { notifier, listener, emitBackgroundEvent } = setUpNotifier();
    await emitBackgroundEvent(TAP_EVENT);

    notifier.onOpen(listener);
    await waitForInitialNotification();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a dismissal', () => {
    const { notifier, listener, emitForegroundEvent } = setUpNotifier();
    notifier.onOpen(listener);

    emitForegroundEvent({ ...TAP_EVENT, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a notification that carries no push', () => {
    const { notifier, listener, emitForegroundEvent } = setUpNotifier();
    notifier.onOpen(listener);

    emitForegroundEvent({ type: EventType.PRESS, detail: { notification: { id: 'other' } } });

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribe', () => {
    const { notifier, listener, emitForegroundEvent } = setUpNotifier();
    const unsubscribe = notifier.onOpen(listener);

    unsubscribe();
    emitForegroundEvent(TAP_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });

  it('discards a pending tap when notifications are cleared', async () => {
    const { notifier, listener, emitBackgroundEvent } = setUpNotifier();
    await emitBackgroundEvent(TAP_EVENT);

    await notifier.clearNotifications();
    notifier.onOpen(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
