import moment from 'moment';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** @param {number} weekday Monday is 1. */
export const weekdayName = weekday => moment.weekdays(weekday % 7);

/** @param {number} weekday Monday is 1. */
export const weekdayShort = weekday => moment.weekdaysShort(weekday % 7);

/** @type {Record<string, string | undefined>} */
const NAMED_SETS = { 1234567: 'Every day', 12345: 'Monday to Friday', 67: 'Weekends' };

/** @param {number[]} weekdays In order. */
export const weekdaysText = weekdays =>
  NAMED_SETS[weekdays.join('')] ?? weekdays.map(weekdayShort).join(', ');
