import * as Expo from 'expo-notifications';
import type { Alarm, Note } from '@/domain/reminders';
import type { Audience, Notifications, Permission } from './types';

const channelId = 'reminders';
let audience: Audience | undefined;

// Android shows neither a notification nor its permission prompt without a channel. iOS ignores the call.
const openChannel = (): Promise<unknown> =>
  Expo.setNotificationChannelAsync(channelId, { name: 'Reminders', importance: Expo.AndroidImportance.DEFAULT });

const permissionOf = ({ granted, canAskAgain }: Expo.NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';

const permission = async (): Promise<Permission> => permissionOf(await Expo.getPermissionsAsync());

const contentOf = ({ title, body, childId }: Note): Expo.NotificationContentInput => ({
  title,
  body,
  data: { childId },
  sound: true,
});

// The library counts weekdays from 1, for Sunday.
const triggerOf = ({ weekday, hour, minute }: Alarm): Expo.NotificationTriggerInput =>
  weekday === undefined
    ? { type: Expo.SchedulableTriggerInputTypes.DAILY, channelId, hour, minute }
    : { type: Expo.SchedulableTriggerInputTypes.WEEKLY, channelId, weekday: weekday + 1, hour, minute };

function opened(response: Expo.NotificationResponse | null): void {
  const childId = response?.notification.request.content.data?.childId;
  if (typeof childId !== 'string') return;
  Expo.clearLastNotificationResponse();
  audience?.onTap(childId);
}

export const notifications: Notifications = {
  onlyWhileOpen: false,
  permission,

  async ask() {
    await openChannel();
    return permissionOf(await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
  },

  // Every alarm is set again under its id, because Android does not move one when the time zone changes.
  async schedule(alarms) {
    const wanted = (await permission()) === 'granted' ? alarms : [];
    for (const { identifier } of await Expo.getAllScheduledNotificationsAsync()) {
      if (!wanted.some(({ id }) => id === identifier)) await Expo.cancelScheduledNotificationAsync(identifier);
    }
    if (wanted.length > 0) await openChannel();
    for (const alarm of wanted) {
      await Expo.scheduleNotificationAsync({
        identifier: alarm.id,
        content: contentOf(alarm),
        trigger: triggerOf(alarm),
      });
    }
  },

  async show(note) {
    if ((await permission()) !== 'granted') return audience?.showInApp(note);
    await openChannel();
    await Expo.scheduleNotificationAsync({ content: contentOf(note), trigger: { channelId } });
  },

  listen(listener) {
    audience = listener;
    Expo.setNotificationHandler({
      handleNotification: async () => {
        const shown = !listener.isBusy();
        return { shouldShowBanner: shown, shouldShowList: shown, shouldPlaySound: shown, shouldSetBadge: false };
      },
    });
    const subscription = Expo.addNotificationResponseReceivedListener(opened);
    opened(Expo.getLastNotificationResponse());
    return () => {
      audience = undefined;
      subscription.remove();
    };
  },
};
