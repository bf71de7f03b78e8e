/** @import { Trigger } from '../../utils/reminders/plan' */
import { nextOccurrence } from '../../utils/reminders/nextOccurrence';
import { notificationText } from '../../utils/reminders/plan';
import { phoneZone } from './locale';
import { watchPermission } from './permissions.web';

/** Timers stand still while a computer sleeps, so a long wait is taken in short steps. */
const LONGEST_WAIT_MS = 30_000;

/** @type {Map<string, { trigger: Trigger, at: number }>} */
const pending = new Map();

/** @type {Set<() => void>} */
const pressListeners = new Set();

/** @type {ReturnType<typeof setTimeout> | undefined} */
let timer;

/** Phone browsers lack the API, or have it and refuse to let a page use it. */
let usable = 'Notification' in window;

const allowed = () => usable && Notification.permission === 'granted';

/** @param {Trigger} trigger */
function show(trigger) {
  const { title, body } = notificationText(trigger);
  try {
    const notification = new Notification(title, { body, tag: trigger.id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      pressListeners.forEach(listener => listener());
    };
  } catch {
    usable = false;
  }
}

function fireDue() {
  const now = Date.now();
  let wait = LONGEST_WAIT_MS;
  for (const entry of pending.values()) {
    if (entry.at <= now) {
      entry.at = nextOccurrence(entry.trigger, phoneZone(), now);
      if (allowed()) {
        show(entry.trigger);
      }
    }
    wait = Math.min(wait, entry.at - now);
  }
  clearTimeout(timer);
  timer = pending.size ? setTimeout(fireDue, wait) : undefined;
}

/** @type {import('./contracts').Scheduler} */
export const scheduler = {
  worksWhenClosed: false,
  getAccess: async () => ({ allowed: allowed(), exact: true }),
  requestAccess: async () => usable && Notification.requestPermission(),
  watchAccess: onChange => watchPermission('notifications', onChange),
  scheduledIds: async () => [...pending.keys()],

  async set(trigger, at) {
    // One that is due but held up by a throttled timer fires before it is replaced.
    fireDue();
    pending.set(trigger.id, { trigger, at });
    fireDue();
  },

  async cancel(id) {
    pending.delete(id);
  },

  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },

  openSettings: null,
  openAlarmSettings: null,
};
