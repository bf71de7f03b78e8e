import { readCell } from './position';

/** @type {import('./contracts').Locator} */
export const locator = {
  getCell: () => readCell(navigator.geolocation, 0),
  async watchPermission(onChange) {
    (await navigator.permissions.query({ name: 'geolocation' })).onchange = onChange;
  },
  openSettings: null,
};
