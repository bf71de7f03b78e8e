/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { BikeType, Settings } from '../utils/types' */
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { withDefaults } from './defaults';

/** Holds only what the rider has chosen, so that a default never overwrites a stored choice. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: /** @type {Partial<Settings>} */ ({}),
  reducers: {
    settingsChosen: (state, /** @type {PayloadAction<Partial<Settings>>} */ action) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChosen } = settingsSlice.actions;

/** @param {BikeType} type */
export const bikePicked = type =>
  settingsChosen({ bike: { type, updatedAt: new Date().toISOString() } });

export const selectSettings = createSelector([settingsSlice.selectSlice], chosen =>
  withDefaults(chosen),
);
