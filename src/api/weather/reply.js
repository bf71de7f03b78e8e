/** @import { Forecast, Hour } from '../../utils/types' */
import * as v from 'valibot';
import { between, Elevation } from '../../utils/geo/schemas';
import { worseCode } from '../../utils/risk/weatherCodes';
import { HOUR } from '../../utils/time/durations';

/**
 * A value outside what weather can be spoils the reply. One check per column, and not one schema
 * per value, because a long route has some 40,000 values.
 * @param {number} min
 * @param {number} max
 */
const column = (min, max) =>
  v.optional(
    /** @type {v.GenericSchema<(number | null)[]>} */ (
      v.custom(
        values =>
          Array.isArray(values) &&
          values.every(x => x === null || (typeof x === 'number' && x >= min && x <= max)),
      )
    ),
  );

const COLUMNS = {
  temperature_2m: column(-95, 65),
  // The provider's interpolation has been seen to overshoot on humidity and visibility.
  relative_humidity_2m: column(0, 110),
  precipitation: column(0, 500),
  precipitation_probability: column(0, 100),
  wind_speed_10m: column(0, 500),
  wind_gusts_10m: column(0, 600),
  wind_direction_10m: column(0, 360),
  visibility: column(-5000, 1_000_000),
  weather_code: column(0, 99),
  is_day: column(0, 1),
};

export const VARIABLES = Object.keys(COLUMNS);

/** @param {string} name */
const unit = name => v.optional(v.picklist([name, 'undefined']));

/**
 * Epoch seconds, or the place's wall clock with no offset. Anything else gives NaN.
 * @param {unknown} stamp
 * @param {number} offsetS
 */
function instant(stamp, offsetS) {
  if (typeof stamp === 'number') {
    return stamp * 1000;
  }
  const isWallClock = typeof stamp === 'string' && /^\d{4}-\d\d-\d\dT\d\d:\d\d$/.test(stamp);
  return isWallClock ? Date.parse(`${stamp}Z`) - offsetS * 1000 : NaN;
}

/** @param {number[]} times */
const isHourly = times =>
  times.every(
    (time, i) =>
      time > 0 &&
      time < Date.UTC(2200) &&
      (i === 0 || (time > times[i - 1] && (time - times[i - 1]) % HOUR === 0)),
  );

/** One place's reply. Its coordinates, which are finer than the grid, are dropped. */
export const ReplySchema = v.pipe(
  v.object({
    timezone: v.optional(v.pipe(v.string(), v.maxLength(64)), 'GMT'),
    utc_offset_seconds: v.optional(between(-14 * 3600, 14 * 3600), 0),
    elevation: Elevation,
    notice: v.optional(v.pipe(v.string(), v.maxLength(40))),
    hourly_units: v.optional(
      v.object({
        temperature_2m: unit('°C'),
        precipitation: unit('mm'),
        wind_speed_10m: unit('km/h'),
        wind_gusts_10m: unit('km/h'),
        visibility: unit('m'),
      }),
    ),
    hourly: v.object({
      time: /** @type {v.GenericSchema<unknown[]>} */ (v.custom(Array.isArray)),
      ...COLUMNS,
    }),
  }),
  v.check(({ hourly, utc_offset_seconds: offsetS }) => {
    const columns = Object.values(hourly);
    return (
      hourly.time.length > 0 &&
      columns.length > 1 &&
      columns.every(values => values?.length === hourly.time.length) &&
      isHourly(hourly.time.map(stamp => instant(stamp, offsetS)))
    );
  }),
);

/** @typedef {v.InferOutput<typeof ReplySchema>} Reply */

/**
 * Rain, its probability and gusts are stamped at the end of the hour they cover, so each hour takes
 * them from the next stamp. The first stamp's rain becomes an hour of history with nothing else.
 * @param {Reply} reply
 * @param {number} fetchedAt
 * @returns {Forecast}
 */
export function toForecast(reply, fetchedAt) {
  const { hourly, utc_offset_seconds: offsetS } = reply;
  const times = hourly.time.map(stamp => instant(stamp, offsetS));

  /**
   * An index of -1 stands for a stamp that the reply lacks.
   * @param {number} time
   * @param {number} start
   * @param {number} end
   * @returns {Hour}
   */
  const hour = (time, start, end) => {
    const isDay = hourly.is_day?.[start] ?? null;
    const humidity = hourly.relative_humidity_2m?.[start] ?? null;
    const visibility = hourly.visibility?.[start] ?? null;
    return {
      time,
      tempC: hourly.temperature_2m?.[start] ?? null,
      humidityPct: humidity && Math.min(humidity, 100),
      precipMm: hourly.precipitation?.[end] ?? null,
      precipProbPct: hourly.precipitation_probability?.[end] ?? null,
      windKmh: hourly.wind_speed_10m?.[start] ?? null,
      gustKmh: hourly.wind_gusts_10m?.[end] ?? null,
      windFromDeg: hourly.wind_direction_10m?.[start] ?? null,
      visibilityM: visibility && Math.max(visibility, 0),
      weatherCode: worseCode(
        hourly.weather_code?.[start] ?? null,
        hourly.weather_code?.[end] ?? null,
      ),
      isDay: isDay === null ? null : isDay === 1,
    };
  };

  const last = times.length - 1;
  /** @type {Hour[]} */
  const hours = [];
  times.forEach((time, i) => {
    if (times[i - 1] !== time - HOUR) {
      hours.push(hour(time - HOUR, -1, i));
    }
    hours.push(hour(time, i, i === last ? i : times[i + 1] === time + HOUR ? i + 1 : -1));
  });
  return {
    fetchedAt,
    zone: { name: reply.timezone, offsetS },
    elevationM: reply.elevation,
    notice: reply.notice ?? null,
    hours,
  };
}
