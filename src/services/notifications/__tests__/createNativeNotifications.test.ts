import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { computeNotifications } from '@/features/reminders/utils/computeNotifications';
import { i18n } from '@/i18n';
import { buildPet } from '@dev/testing/builders';
import { buildReminder } from '@dev/testing/careBuilders';
import { setCurrentTime } from '@dev/testing/setCurrentTime';

import { createNativeNotifications } from '../createNativeNotifications';

// jest-expo poses as Expo Go, which the app never runs in.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.bowlwise.mobile' } } }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function createAndroidNotifications(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  return createNativeNotifications();
}

beforeEach(() => {
  jest.clearAllMocks();
  setCurrentTime('2027-01-09T07:00');
});

it.each([
  ['daily', { at: '2027-01-09T08:00' }, { type: 'daily', hour: 8, minute: 0 }],
  ['Sunday', { at: '2027-01-10T18:30', repeat: 'weekly' }, { type: 'weekly', weekday: 1, hour: 18, minute: 30 }],
  ['Saturday', { at: '2027-01-09T18:30', repeat: 'weekly' }, { type: 'weekly', weekday: 7, hour: 18, minute: 30 }],
  ['monthly', { at: '2027-01-28T00:00', repeat: 'monthly' }, { type: 'monthly', day: 28, hour: 0, minute: 0 }],
  ['single', { at: '2027-02-01T10:00', repeat: 'none' }, { type: 'date', date: new Date(2027, 1, 1, 10).getTime() }],
])('gives expo-notifications the exact request for a %s reminder', async (_name, fields, expectedTrigger) => {
  const pet = buildPet();
  const reminder = buildReminder({ petId: pet.id, ...fields });
  const [request] = computeNotifications({ reminders: [reminder], pets: [pet], doses: [], now: new Date(), t: i18n.t });

  await createNativeNotifications().scheduleNotification(request);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: request.id,
    content: { title: 'Prednisolone for Mila', body: request.body, sound: true, data: { reminderId: reminder.id } },
    trigger: { ...expectedTrigger, channelId: 'reminders' },
  });
});

it('skips a date that has just passed', async () => {
  await createNativeNotifications().scheduleNotification({ trigger: { type: 'date', timestamp: Date.now() } });

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('shows a notification while the app is open', async () => {
  createNativeNotifications();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'promptable'],
  [{ status: 'denied', canAskAgain: true }, 'promptable'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNativeNotifications().getPermission()).toBe(expectedPermission);
});

it('reports and clears the press that started the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ reminderId: 'reminder' }));

  createNativeNotifications().addPressListener(listener);

  expect(listener.mock.calls).toEqual([['reminder']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a later press of a notification without a reminder', () => {
  const listener = jest.fn();
  createNativeNotifications().addPressListener(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(buildResponse({}));

  expect(listener.mock.calls).toEqual([[null]]);
});

describe('on Android', () => {
  afterEach(() => jest.restoreAllMocks());

  it('creates the channel of the triggers with high importance', async () => {
    await createAndroidNotifications(33).saveChannel('Reminders');

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  it.each([
    [33, false],
    [34, true],
  ])('at API level %d sets hasExactAlarmSetting to %s', (apiLevel, expectedValue) => {
    expect(createAndroidNotifications(apiLevel).hasExactAlarmSetting).toBe(expectedValue);
  });

  it('opens the exact alarm setting of this app', async () => {
    await createAndroidNotifications(34).openExactAlarmSetting();

    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:app.bowlwise.mobile',
    });
  });
});
