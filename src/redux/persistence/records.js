/**
 * The stored format: one key per setting, route and reminder, each holding `{version, data}`.
 * A write touches one record, so neither damage nor a kill between writes can cost another.
 */
import * as v from 'valibot';

const VERSION = 1;

export const SETTING = 'setting/';
export const ROUTE = 'route/';
export const REMINDER = 'reminder/';
export const BACKUP = 'backup/';

/** @param {unknown} data */
export const encode = data => JSON.stringify({ version: VERSION, data });

/**
 * Throws for a damaged record, and for one from a newer release.
 * @template {v.GenericSchema} Schema
 * @param {string} text
 * @param {Schema} schema
 * @returns {v.InferOutput<Schema>}
 */
export const decode = (text, schema) =>
  v.parse(v.object({ version: v.literal(VERSION), data: schema }), JSON.parse(text)).data;
