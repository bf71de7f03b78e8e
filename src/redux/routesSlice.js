/** @import { EntityAdapter } from '@reduxjs/toolkit' */
/** @import { SavedRoute } from '../utils/types' */
import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

/** Newest first. @type {EntityAdapter<SavedRoute, string>} */
export const routesAdapter = createEntityAdapter({
  sortComparer: (a, b) => (a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0),
});

export const routesSlice = createSlice({
  name: 'routes',
  initialState: routesAdapter.getInitialState(),
  reducers: { routeSaved: routesAdapter.setOne, routeDeleted: routesAdapter.removeOne },
});

export const { routeSaved, routeDeleted } = routesSlice.actions;

export const selectRoutes = routesAdapter.getSelectors(routesSlice.selectSlice).selectAll;
