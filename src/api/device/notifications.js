import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';
import { notificationText } from '../../utils/reminders/plan';

const CHANNEL = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.HIGH };

/** @type {Set<() => void>} */
const pressListeners = new Set();

/** @param {import('react-native-notify-kit').Event} event */
async function onEvent({ type }) {
  if (type === EventType.PRESS) {
    pressListeners.forEach(listener => listener());
  }
}

/** Called from the entry point, because Android also delivers events with no screen open. */
export const listenInBackground = () => notifee.onBackgroundEvent(onEvent);

/** Android shows a title as HTML; iOS does not. @param {string} text */
const asAndroidText = text =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

/** @type {import('./contracts').Scheduler} */
export const scheduler = {
  worksWhenClosed: true,

  async getAccess() {
    const settings = await notifee.getNotificationSettings();
    return {
      allowed:
        settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
        !(await notifee.isChannelBlocked(CHANNEL.id)),
      exact: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },

  requestAccess: () => notifee.requestPermission(),

  // A phone's permissions change only while the app is away, and its return is already watched.
  watchAccess() {},

  scheduledIds: () => notifee.getTriggerNotificationIds(),

  async set(trigger, firstAt, { exact }) {
    const { title, body } = notificationText(trigger);
    await notifee.createTriggerNotification(
      {
        id: trigger.id,
        title: Platform.OS === 'android' ? asAndroidText(title) : title,
        body,
        android: {
          channelId: await notifee.createChannel(CHANNEL),
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: firstAt,
        repeatFrequency: RepeatFrequency.WEEKLY,
        alarmManager: {
          type: exact
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      },
    );
  },

  cancel: id => notifee.cancelTriggerNotification(id),

  // A press that starts the app needs no event, since every launch opens on Now.
  onPress(listener) {
    pressListeners.add(listener);
    const unsubscribe = notifee.onForegroundEvent(onEvent);
    return () => {
      pressListeners.delete(listener);
      unsubscribe();
    };
  },

  openSettings: () => Linking.openSettings(),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
