/** @import { Road } from '../../src/utils/types' */
/** @import { Judged } from './judgeRows' */

/** An hour is scored only after this many unbroken hours, so that both rules have a history. */
export const WARM_UP_HOURS = 12;

/** @type {{ name: string, observed: (string | null)[], wrong: (road: Road['state']) => boolean }[]} */
const FIGURES = [
  { name: 'Frozen missed', observed: ['ice', 'snow', 'slush'], wrong: road => road !== 'ice_risk' },
  { name: 'Wet missed', observed: ['wet'], wrong: road => road === 'dry' },
  { name: 'Dry flagged', observed: ['dry'], wrong: road => road !== 'dry' },
];

/** @typedef {{ name: string, hours: number, modelWrong: number, baseWrong: number }} Figure */

/** @param {Judged[]} judged @returns {Figure[]} */
export function score(judged) {
  return FIGURES.map(({ name, observed, wrong }) => {
    const counted = judged.filter(
      ({ row, unbrokenHours }) => unbrokenHours >= WARM_UP_HOURS && observed.includes(row.observed),
    );
    return {
      name,
      hours: counted.length,
      modelWrong: counted.filter(({ road }) => wrong(road)).length,
      baseWrong: counted.filter(({ baseRoad }) => wrong(baseRoad)).length,
    };
  });
}
