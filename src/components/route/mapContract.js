/**
 * @typedef {object} MapProps
 * @property {import('../../utils/route/geometry').Geometry} geometry
 * @property {boolean} greyed
 * @property {{ mapboxToken: string, mapStyleUrl: string }} tiles
 */

export const MAP_HEIGHT = 260;
export const MAP_PADDING = 44;

/** Tiles are light in both themes, so the line on them is always dark. */
export const LINE_ON_TILES = { color: '#000000', width: 3 };
