import * as Expo from 'expo-notifications';
import { AppState } from 'react-native';
import { notifications } from '@/services/notifications';
import { children, nameChild } from '@/stores/children';
import { changeReminder } from '../index';
import { askToNotify, keepRemindersScheduled, useNotificationPermission } from '../schedule';

const mockPhone = { scheduled: new Map(), status: undefined };
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: async () => mockPhone.status,
  requestPermissionsAsync: async () => (mockPhone.status = { granted: true }),
  setNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockPhone.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => mockPhone.scheduled.delete(id),
  // The library's own check of a trigger's fields.
  scheduleNotificationAsync: async (request) => {
    jest.requireActual('expo-notifications/build/scheduleNotificationAsync').parseTrigger(request.trigger);
    mockPhone.scheduled.set(request.identifier, request);
  },
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const settled = () => new Promise((resolve) => setTimeout(resolve, 0));
const scheduled = () =>
  [...mockPhone.scheduled.values()]
    .map(
      ({ content, trigger }) =>
        `${trigger.type} ${trigger.weekday ?? '-'} ${trigger.hour}:${trigger.minute} ${content.title}`,
    )
    .sort();

async function addChild(name, reminder) {
  const id = require('node:crypto').randomUUID();
  await nameChild(id, name);
  await changeReminder(id, () => reminder);
  await settled();
  return id;
}

let stop;
const failed = jest.fn();
beforeEach(async () => {
  mockPhone.status = { granted: true };
  await children.remove(children.all().map(({ id }) => id));
  stop = keepRemindersScheduled(failed);
});
afterEach(() => {
  stop();
  expect(failed).not.toHaveBeenCalled();
});

test('Acceptance 10: on a phone, Monday and Wednesday at 17:00 are scheduled with the name', async () => {
  await addChild('Mia', { weekdays: [1, 3], time: '17:00' });
  expect(scheduled()).toEqual(['weekly 2 17:0 Listening time for Mia', 'weekly 4 17:0 Listening time for Mia']);
});

test('an edit, a new name and a deletion each replace the whole schedule', async () => {
  const id = await addChild('Mia', { weekdays: [1, 3], time: '17:00' });
  await changeReminder(id, () => ({ weekdays: [0, 6], time: '08:30' }));
  await nameChild(id, 'Mila');
  await settled();
  expect(scheduled()).toEqual(['weekly 1 8:30 Listening time for Mila', 'weekly 7 8:30 Listening time for Mila']);
  await children.remove([id]);
  await settled();
  expect(scheduled()).toEqual([]);
});

test('every day takes one of the 64 places, and no more than 64 are ever taken', async () => {
  await addChild('Mia', { weekdays: [0, 1, 2, 3, 4, 5, 6], time: '07:05' });
  expect(scheduled()).toEqual(['daily - 7:5 Listening time for Mia']);
  for (let n = 0; n < 14; n++) await addChild(`Child ${n}`, { weekdays: [1, 2, 3, 4, 5] });
  expect(scheduled()).toHaveLength(64);
});

test('a synced reminder rings once notifications are allowed', async () => {
  mockPhone.status = { granted: false, canAskAgain: true };
  await addChild('Mia', { weekdays: [1] });
  expect([useNotificationPermission.getState(), scheduled()]).toEqual(['unasked', []]);
  await askToNotify();
  expect(scheduled()).toHaveLength(1);
});

test('a return to the foreground sets again what the system dropped', async () => {
  await addChild('Mia', { weekdays: [1] });
  mockPhone.scheduled.clear();
  AppState.addEventListener.mock.calls.at(-1)[1]('active');
  await settled();
  expect(scheduled()).toHaveLength(1);
});

test('a tap opens the child, also when it launched the app, and nothing shows over a session', async () => {
  const tap = (childId) => ({ notification: { request: { content: { data: { childId } } } } });
  const onTap = jest.fn();
  Expo.getLastNotificationResponse.mockReturnValueOnce(tap('mia'));
  notifications.listen({ onTap, isBusy: () => true });
  Expo.addNotificationResponseReceivedListener.mock.calls[0][0](tap('noah'));
  expect(onTap.mock.calls).toEqual([['mia'], ['noah']]);
  const behaviour = await Expo.setNotificationHandler.mock.calls[0][0].handleNotification();
  expect(behaviour).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
});
