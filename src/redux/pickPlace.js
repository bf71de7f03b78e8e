/** @import { Place } from '../utils/types' */
/** @import { Store } from './store' */
import { storable } from '../api/places/mapbox';
import { settingsChosen } from './settingsSlice';

/**
 * Shows a place on Now, or the rider's own position for null. A place that its provider will not
 * let us store stays `temporary`: it is shown, and never written.
 * @param {Place | null} place
 */
export const pickPlace =
  place =>
  /** @param {Store['dispatch']} dispatch @param {Store['getState']} getState */
  async (dispatch, getState) => {
    dispatch(settingsChosen({ place }));
    if (place?.temporary) {
      const kept = await storable(place).catch(() => place);
      if (getState().settings.place === place) {
        dispatch(settingsChosen({ place: kept }));
      }
    }
  };
