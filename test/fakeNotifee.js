/**
 * react-native-notify-kit on a pretend Android phone. Arguments go through the library's own
 * validators. The rest follows its source: the listed triggers are its database and not the
 * system's alarms.
 */
import * as Android from '../node_modules/react-native-notify-kit/dist/types/NotificationAndroid';
import * as Notification from '../node_modules/react-native-notify-kit/dist/types/Notification';
import * as Trigger from '../node_modules/react-native-notify-kit/dist/types/Trigger';
import validateChannel from '../node_modules/react-native-notify-kit/dist/validators/validateAndroidChannel';
import validateAndroid from '../node_modules/react-native-notify-kit/dist/validators/validateAndroidNotification';
import validateNotification from '../node_modules/react-native-notify-kit/dist/validators/validateNotification';
import validateTrigger from '../node_modules/react-native-notify-kit/dist/validators/validateTrigger';

export const { AlarmType, RepeatFrequency, TriggerType } = Trigger;
export const { AndroidImportance, AndroidNotificationSetting } = Android;
export const { AuthorizationStatus, EventType } = Notification;

const MOST_TRIGGERS = 50;
const listeners = { background: null, foreground: new Set() };

export const phone = {
  reset() {
    Object.assign(phone, {
      database: new Map(),
      alarms: new Map(),
      channels: new Set(),
      allowed: false,
      answer: true,
      exact: true,
      channelBlocked: false,
      gate: () => {},
    });
  },

  /** Rings the alarms that are due, and returns the titles that the rider sees. */
  ring(now) {
    const due = [...phone.alarms].filter(([, at]) => at <= now);
    return due.flatMap(([id, at]) => {
      const { notification, trigger } = phone.database.get(id);
      phone.alarms.delete(id);
      if (trigger.repeatFrequency === RepeatFrequency.WEEKLY) {
        phone.alarms.set(id, at + 7 * 24 * 3_600_000);
      }
      const visible = phone.allowed && phone.channels.has(notification.android.channelId);
      return visible ? [notification.title] : [];
    });
  },

  press(id, where) {
    if (phone.database.get(id).notification.android.pressAction?.id === 'default') {
      const heard = where === 'background' ? [listeners.background] : listeners.foreground;
      heard.forEach(listener => listener({ type: EventType.PRESS }));
    }
  },
};
phone.reset();

const getNotificationSettings = async () => ({
  authorizationStatus: phone.allowed ? AuthorizationStatus.AUTHORIZED : AuthorizationStatus.DENIED,
  android: { alarm: AndroidNotificationSetting[phone.exact ? 'ENABLED' : 'DISABLED'] },
});

export default {
  getNotificationSettings,
  requestPermission: jest.fn(() => {
    phone.allowed ||= phone.answer;
    return getNotificationSettings();
  }),
  isChannelBlocked: async () => phone.channelBlocked,
  openAlarmPermissionSettings: jest.fn(),
  async createChannel(channel) {
    phone.channels.add(validateChannel(channel).id);
    return channel.id;
  },
  getTriggerNotificationIds: async () => [...phone.database.keys()],
  async createTriggerNotification(given, givenTrigger) {
    const notification = {
      ...validateNotification(given),
      android: validateAndroid(given.android),
    };
    const trigger = validateTrigger(givenTrigger);
    const { gate } = phone;
    await gate('record', given.id);
    if (!phone.database.has(given.id) && phone.database.size >= MOST_TRIGGERS) {
      throw new Error('Too many triggers');
    }
    phone.database.set(given.id, { notification, trigger });
    await gate('arm', given.id);
    phone.alarms.set(given.id, trigger.timestamp);
  },
  async cancelTriggerNotification(id) {
    const { gate } = phone;
    await gate('disarm', id);
    phone.alarms.delete(id);
    await gate('forget', id);
    phone.database.delete(id);
  },
  onBackgroundEvent: listener => (listeners.background = listener),
  onForegroundEvent(listener) {
    listeners.foreground.add(listener);
    return () => listeners.foreground.delete(listener);
  },
};
