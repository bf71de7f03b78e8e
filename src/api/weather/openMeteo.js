/** @import { Forecast, Spot } from '../../utils/types' */
/** @import { Reply } from './reply' */
import * as v from 'valibot';
import { spotKey } from '../../utils/geo/grid';
import { config } from '../config';
import { getJson } from '../http';
import { kindOf, Problem } from '../problem';
import { ReplySchema, toForecast, VARIABLES } from './reply';

const Place = v.fallback(v.nullable(ReplySchema), null);

/**
 * One request for several spots, which all have a height or all lack one.
 * @param {Spot[]} spots
 * @param {AbortSignal} [signal]
 * @returns {Promise<(Reply | null)[]>} In order; null for a place whose reply is unusable.
 */
export async function fetchReplies(spots, signal) {
  const params = {
    latitude: spots.map(({ cell }) => cell.lat).join(),
    longitude: spots.map(({ cell }) => cell.lon).join(),
    elevation: spots[0].elevationM === null ? undefined : spots.map(s => s.elevationM).join(),
    hourly: VARIABLES.join(),
    wind_speed_unit: 'kmh',
    past_hours: 24,
    forecast_hours: 72,
    timeformat: 'unixtime',
    timezone: 'auto',
    apikey: config.apiKey,
  };
  // One place is answered with a bare object. Places are matched by position, so all must be there.
  const schema = v.pipe(
    v.unknown(),
    v.transform(body => [body].flat()),
    v.array(Place),
    v.length(spots.length),
  );
  const replies = await getJson(config.forecastUrl, params, schema, signal);
  if (!replies.some(Boolean)) {
    throw new Problem('malformed');
  }
  return replies;
}

/**
 * The weather along a route in two requests at most, one after the other because the provider runs
 * one at a time. Fails only when no spot could be had.
 * @param {Spot[]} spots
 * @param {AbortSignal} [signal]
 * @returns {Promise<{ fetchedAt: number, bySpot: Record<string, Forecast | undefined> }>}
 */
export async function fetchForecasts(spots, signal) {
  const distinct = [...new Map(spots.map(spot => [spotKey(spot), spot])).values()];
  const batches = [
    distinct.filter(spot => spot.elevationM === null),
    distinct.filter(spot => spot.elevationM !== null),
  ].filter(batch => batch.length > 0);

  const fetchedAt = Date.now();
  /** @type {Record<string, Forecast>} */
  const bySpot = {};
  let failure;
  for (const batch of batches) {
    try {
      (await fetchReplies(batch, signal)).forEach((reply, i) => {
        if (reply) {
          bySpot[spotKey(batch[i])] = toForecast(reply, fetchedAt);
        }
      });
    } catch (error) {
      failure = error;
      if (['offline', 'timeout', 'busy'].includes(kindOf(error) ?? '')) {
        break;
      }
    }
  }
  if (Object.keys(bySpot).length === 0) {
    throw failure;
  }
  return { fetchedAt, bySpot };
}
