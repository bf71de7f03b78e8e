/** @import { Cell, Spot } from '../../utils/types' */
/** @import { Reply } from './reply' */
import * as v from 'valibot';
import { spotKey } from '../../utils/geo/grid';
import { CellSchema } from '../../utils/geo/schemas';
import { config } from '../config';
import { cacheStore } from '../device/storage';
import { ReplySchema, toForecast } from './reply';

export const MAX_CACHED_PLACES = 6;

const VERSION = 1;
const LAST_CELL = 'lastCell';
const RECENT = 'recent';
const FORECAST = 'forecast/';

/**
 * Anything unreadable, from another version or from another source is simply not cached.
 * @template {v.GenericSchema} Schema
 * @param {string} key
 * @param {Schema} schema
 * @returns {Promise<v.InferOutput<Schema> | null>}
 */
async function read(key, schema) {
  try {
    const { version, source, data } = JSON.parse((await cacheStore.getItem(key)) ?? '');
    return version === VERSION && source === config.forecastUrl ? v.parse(schema, data) : null;
  } catch {
    return null;
  }
}

/** @param {string} key @param {unknown} data */
const write = (key, data) =>
  cacheStore.setItem(key, JSON.stringify({ version: VERSION, source: config.forecastUrl, data }));

/** @param {(key: string) => boolean} unwanted */
async function removeKeys(unwanted) {
  const keys = await cacheStore.getAllKeys();
  await Promise.all(keys.filter(unwanted).map(key => cacheStore.removeItem(key)));
}

const Entry = v.object({ fetchedAt: v.number(), reply: ReplySchema });

/** @param {Spot} spot */
export async function readForecast(spot) {
  const entry = await read(FORECAST + spotKey(spot), Entry);
  return entry && toForecast(entry.reply, entry.fetchedAt);
}

/** @param {Spot} spot @param {Reply} reply @param {number} fetchedAt */
export async function writeForecast(spot, reply, fetchedAt) {
  const key = FORECAST + spotKey(spot);
  const earlier = (await read(RECENT, v.array(v.string()))) ?? [];
  const recent = [...new Set([key, ...earlier])].slice(0, MAX_CACHED_PLACES);
  await removeKeys(other => other.startsWith(FORECAST) && !recent.includes(other));
  await write(RECENT, recent);
  await write(key, { fetchedAt, reply });
}

/** The rider's cell when a forecast for it was last shown. */
export const readLastCell = () => read(LAST_CELL, CellSchema);

/** @param {Cell} cell */
export const writeLastCell = cell => write(LAST_CELL, cell);

export const clearCache = () => removeKeys(() => true);
