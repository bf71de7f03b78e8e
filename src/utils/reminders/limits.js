/** @import { Reminder } from '../types' */

export const MAX_LABEL = 40;

/** Under the 50 triggers that the notification library documents for Android. */
const MAX_TRIGGERS = 49;

/**
 * Why the reminder cannot join or replace its namesake in the list, or null if it can.
 * @param {Reminder[]} reminders
 * @param {Reminder} reminder
 */
export function overLimit(reminders, reminder) {
  const count = [...reminders.filter(other => other.id !== reminder.id), reminder]
    .filter(({ enabled }) => enabled)
    .reduce((sum, { weekdays }) => sum + weekdays.length, 0);
  return reminder.enabled && count > MAX_TRIGGERS
    ? `That makes ${count} alerts a week, and the limit is ${MAX_TRIGGERS}. ` +
        'Pick fewer days, or switch another reminder off.'
    : null;
}
