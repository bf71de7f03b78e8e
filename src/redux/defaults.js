/** @import { Settings } from '../utils/types' */
import { localUnits } from '../api/device/locale';

/** Fills in what the rider has not chosen. @param {Partial<Settings>} chosen @returns {Settings} */
export const withDefaults = chosen => ({
  disclaimerAccepted: false,
  bike: null,
  highContrast: true,
  place: null,
  rideHomeHour: null,
  ...localUnits(),
  ...chosen,
});
