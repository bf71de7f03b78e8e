/** @import { Assessment, Reason, ReasonCode, Status, Units } from '../types' */
import { percent, rain, temperature, visibility, windSpeed } from './units';

/** @type {Record<ReasonCode, (value: number, units: Units, limit: Reason['limit']) => string>} */
const WORDING = {
  iceRain: () => 'Ice risk: wet road near freezing',
  iceEarlierRain: hours => `Ice risk: what fell ${hours} h ago may have frozen`,
  iceSnow: () => 'Ice risk on the road',
  iceEarlierSnow: hours => `Ice risk from snow ${hours} h ago`,
  iceFrost: () => 'Ice risk: damp air near freezing',
  wetRain: () => 'Wet road',
  wetEarlierRain: hours => `Road likely still wet from rain ${hours} h ago`,
  wetEarlierSnow: hours => `Road likely still wet from snow ${hours} h ago`,
  wetAir: () => 'Road likely wet from damp air',
  thunder: () => 'Thunder and lightning',
  snow: () => 'Snow',
  freezingRain: () => 'Freezing rain or drizzle',
  flood: (mm, units) => `Flooding possible: ${rain(mm, units)} of rain in 24 h`,
  gust: (kmh, units, limit) => `Gusts ${windSpeed(kmh, units, limit)}`,
  wind: (kmh, units, limit) => `Wind ${windSpeed(kmh, units, limit)}`,
  rain: (mm, units) => `Rain ${rain(mm, units)}/h`,
  rainChance: chance => `${percent(chance)} chance of rain`,
  visibility: (metres, units) => `Visibility ${visibility(metres, units)}`,
  freezing: (celsius, units) => `Freezing: ${temperature(celsius, units)}`,
  cold: (celsius, units) => `Cold: ${temperature(celsius, units)}`,
  heat: (celsius, units) => `Heat: ${temperature(celsius, units)}`,
  heatIndex: (celsius, units) => `Humid heat: feels like ${temperature(celsius, units)}`,
  windMissing: () => 'Wind not reported',
  tempMissing: () => 'Temperature not reported',
  rainMissing: () => 'Rain not reported',
  gustMissing: () => 'Gust not reported',
  dark: () => 'Dark outside',
};

/** @param {Reason} reason @param {Units} units */
export const reasonText = (reason, units) =>
  WORDING[reason.code](reason.value ?? 0, units, reason.limit);

/** The reason that heads a verdict; without a verdict none does. @param {Assessment} assessment */
const leadReason = assessment => (assessment.status ? assessment.reasons[0] : undefined);

/** The one line that goes with a verdict. @param {Assessment} assessment @param {Units} units */
export function headline(assessment, units) {
  const reason = leadReason(assessment);
  if (reason) {
    return reasonText(reason, units);
  }
  return assessment.status ? 'No weather warnings' : 'Wind and temperature not reported';
}

/** The reasons that the headline leaves unsaid. @param {Assessment} assessment */
export const furtherReasons = assessment =>
  leadReason(assessment)
    ? assessment.reasons.slice(1)
    : assessment.reasons.filter(({ code }) => code !== 'windMissing' && code !== 'tempMissing');

/** @param {Status | null | undefined} status */
export const statusWord = status => status ?? 'No data';
