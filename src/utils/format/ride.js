/** @import { Units } from '../types' */
/** @import { Ride, RidePoint } from '../route/ride' */
/** @import { Clock } from './time' */
import { worseDirection } from '../route/ride';
import { headline } from './reasons';
import { dayTime, foreignOffset } from './time';
import { distance } from './units';

/**
 * On the point's own clock, with its offset when that is not the phone's.
 * @param {RidePoint} point
 * @param {Clock} phone
 */
export function arrivalText({ place, time }, phone) {
  const zone = place.forecast?.zone ?? phone.zone;
  const offset = foreignOffset(zone, phone.zone, time);
  const text = dayTime(time, { ...phone, zone });
  return offset ? `${text} local time (${offset})` : text;
}

/** @param {Ride} ride @param {Clock} phone */
export const leavingText = (ride, phone) =>
  ride.departAt <= phone.now ? 'now' : arrivalText(ride.points[0], phone);

const DAY_NOTES = {
  out: 'For the day: the way out is worse',
  back: 'For the day: the way back is worse',
  alike: 'For the day: both ways are alike',
};

/**
 * One verdict for the ride, or for the day when there is a ride back.
 * @param {Ride} out
 * @param {Ride | null} back
 * @param {Clock} phone
 * @param {Units} units
 */
export function rideVerdict(out, back, phone, units) {
  const direction = back && worseDirection(out, back);
  const ride = back && direction === 'back' ? back : out;
  const { status, worst } = ride;
  const judged = out.judged + (back?.judged ?? 0);
  const total = out.points.length + (back?.points.length ?? 0);

  let reason = 'The forecast does not cover this ride';
  let where = null;
  if (worst?.assessment && status !== 'GO') {
    const { km, name } = worst.place;
    reason = headline(worst.assessment, units);
    where = `Worst at ${name ? `${name}, ` : ''}${distance(km, units)}, ${arrivalText(worst, phone)}`;
  } else if (worst) {
    reason = judged < total ? 'No warnings where there is data' : 'No weather warnings';
  }
  return {
    status,
    reason,
    unsure: status === 'GO' && judged < total,
    notes: [
      back && DAY_NOTES[direction ?? 'alike'],
      where,
      judged < total && `Judged on ${judged} of ${total} points`,
      status === 'GO' && out.dark + (back?.dark ?? 0) > 0 && 'Includes riding in the dark',
    ],
  };
}
