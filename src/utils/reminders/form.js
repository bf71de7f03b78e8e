/** @import { Reminder } from '../types' */
import { array, object, string } from 'yup';
import { tidy } from '../format/text';
import { MAX_LABEL } from './limits';

/**
 * A reminder as it is typed. `period` is null on a 24-hour phone.
 * @typedef {object} ReminderForm
 * @property {string} label
 * @property {string} hour
 * @property {string} minute
 * @property {'AM' | 'PM' | null} period
 * @property {number[]} weekdays
 */

export const NEW_REMINDER = { label: '', hour: 7, minute: 0, weekdays: [1, 2, 3, 4, 5] };

/** @param {string} text */
const digits = text => text.normalize('NFKC').trim();

/** @param {number} max @param {string} message */
const upTo = (max, message) =>
  string().test('range', message, (text = '') => {
    return /^\d{1,2}$/.test(digits(text)) && Number(digits(text)) <= max;
  });

/** @param {boolean} hour12 */
export const reminderSchema = hour12 =>
  object({
    label: string().test(
      'length',
      `Keep the label to ${MAX_LABEL} characters.`,
      (text = '') => [...tidy(text)].length <= MAX_LABEL,
    ),
    hour: upTo(23, `Enter an hour from ${hour12 ? '1 to 12' : '0 to 23'}.`),
    minute: upTo(59, 'Enter minutes from 0 to 59.'),
    weekdays: array().min(1, 'Pick at least one day.'),
  });

/** @param {Omit<Reminder, 'id' | 'enabled'>} reminder @param {boolean} hour12 @returns {ReminderForm} */
export const toForm = ({ label, hour, minute, weekdays }, hour12) => ({
  label,
  hour: hour12 ? String(hour % 12 || 12) : String(hour).padStart(2, '0'),
  minute: String(minute).padStart(2, '0'),
  period: hour12 ? (hour < 12 ? 'AM' : 'PM') : null,
  weekdays,
});

/** An hour that only a 24-hour clock has means itself. @param {ReminderForm} form */
export function fromForm({ label, hour, minute, period, weekdays }) {
  const typed = Number(digits(hour));
  const onDial = period && typed >= 1 && typed <= 12;
  return {
    label: tidy(label),
    hour: onDial ? (typed % 12) + (period === 'PM' ? 12 : 0) : typed,
    minute: Number(digits(minute)),
    weekdays: [...weekdays].sort(),
  };
}
