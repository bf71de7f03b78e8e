/** @import { Place } from '../../utils/types' */
import * as v from 'valibot';
import { folded } from '../../utils/format/text';
import { toCell } from '../../utils/geo/grid';
import { Elevation, Latitude, Longitude } from '../../utils/geo/schemas';
import { config } from '../config';
import { getJson } from '../http';

const SHOWN = 8;
const MOST = 100;

const Result = v.object({
  id: v.optional(v.number()),
  name: v.pipe(v.string(), v.nonEmpty()),
  latitude: Latitude,
  longitude: Longitude,
  elevation: Elevation,
  admin1: v.optional(v.string()),
  admin2: v.optional(v.string()),
  country: v.optional(v.string()),
  country_code: v.optional(v.string()),
});

/** With no match, the key is left out. */
const Results = v.object({
  results: v.optional(v.array(v.fallback(v.nullable(Result), null)), []),
});

/** @param {(string | undefined)[]} parts */
const joined = parts => [...new Set(parts)].filter(Boolean).join(', ');

/** @param {v.InferOutput<typeof Result>} result */
const shortLabel = result => joined([result.name, result.admin1, result.country]);

/**
 * The provider wants an exact region after a comma, so a half-typed one is matched here instead.
 * @param {string} query
 * @param {AbortSignal} [signal]
 * @returns {Promise<Place[]>}
 */
export async function searchOpenMeteo(query, signal) {
  const [name, ...rest] = query.split(',');
  const regions = rest.map(folded).filter(Boolean);
  const params = {
    name: name.trim(),
    count: regions.length ? MOST : SHOWN,
    language: 'en',
    apikey: config.apiKey,
  };
  const reply = await getJson(config.searchUrl, params, Results, signal);
  const all = reply.results.filter(result => result !== null);
  const inRegion = all.filter(({ admin1, admin2, country, country_code: code }) =>
    regions.every(region =>
      [admin1, admin2, country, code].some(part => part && folded(part).startsWith(region)),
    ),
  );
  const results = (inRegion.length ? inRegion : all).slice(0, SHOWN);
  return results.map(result => {
    const label = shortLabel(result);
    const twinned = results.some(other => other !== result && shortLabel(other) === label);
    return {
      id: String(result.id ?? label),
      source: 'open-meteo',
      name: result.name,
      label: twinned ? joined([result.name, result.admin2, result.admin1, result.country]) : label,
      cell: toCell(result.latitude, result.longitude),
      elevationM: result.elevation === null ? null : Math.round(result.elevation),
    };
  });
}
