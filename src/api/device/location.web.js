import { watchPermission } from './permissions.web';
import { readCell } from './position';

/** @type {import('./contracts').Locator} */
export const locator = {
  getCell: () => readCell(navigator.geolocation, 0),
  watchPermission: onChange => watchPermission('geolocation', onChange),
  openSettings: null,
};
