/** @import { Assessment, BikeType, Forecast, Status } from '../types' */
/** @import { Judge } from '../risk/assess' */
/** @import { Sample } from './sample' */
import { spotKey } from '../geo/grid';
import { createJudge } from '../risk/assess';
import { concern, worstOf } from '../risk/status';
import { HOUR } from '../time/durations';

const MAX_LISTED_POINTS = 12;

/**
 * @typedef {Sample & { forecast: Forecast | null, judge: Judge }} CoursePoint
 * @typedef {{ place: CoursePoint, time: number, assessment: Assessment | null }} RidePoint
 *
 * @typedef {object} Ride
 * @property {number} departAt
 * @property {number} arriveAt
 * @property {RidePoint[]} points
 * @property {Status | null} status The worst among the points that could be judged.
 * @property {RidePoint | null} worst Of the points with that status, the first with the most wrong.
 * @property {number} judged
 * @property {number} dark Points reached in darkness.
 */

/**
 * Joins each sample to its weather.
 * @param {Sample[]} samples
 * @param {Record<string, Forecast | undefined>} forecasts By spot key.
 * @param {BikeType} bike
 * @returns {CoursePoint[]}
 */
export const createCourse = (samples, forecasts, bike) =>
  samples.map(sample => {
    const forecast = forecasts[spotKey(sample.spot)] ?? null;
    return { ...sample, forecast, judge: createJudge(forecast?.hours ?? [], bike) };
  });

/**
 * Judges every point at the hour the rider gets there.
 * @param {CoursePoint[]} course
 * @param {number} departAt
 * @param {number} speedKmh
 * @returns {Ride}
 */
export function judgeRide(course, departAt, speedKmh) {
  /** @type {Ride} */
  const ride = {
    departAt,
    arriveAt: departAt,
    points: [],
    status: null,
    worst: null,
    judged: 0,
    dark: 0,
  };
  for (const place of course) {
    const time = departAt + Math.round((place.km / speedKmh) * HOUR);
    const point = { place, time, assessment: place.judge(time) };
    ride.points.push(point);
    ride.arriveAt = time;
    const { assessment } = point;
    if (assessment?.status) {
      ride.judged++;
      if (assessment.badness > (ride.worst?.assessment?.badness ?? -1)) {
        ride.status = assessment.status;
        ride.worst = point;
      }
    }
    if (assessment?.hour.isDay === false) {
      ride.dark++;
    }
  }
  return ride;
}

/** @param {Ride} ride */
export const isPartial = ride => ride.judged < ride.points.length;

/** The ride's status, except that a partial GO is unknown. @param {Ride} ride */
export const certainStatus = ride => (ride.status === 'GO' && isPartial(ride) ? null : ride.status);

/**
 * The start, stops and destination, and the worst point of each stretch between.
 * @param {Ride} ride
 */
export function listedPoints({ points }) {
  const between = points.filter(point => point.place.name === null);
  const stretches = Math.min(between.length, MAX_LISTED_POINTS - (points.length - between.length));
  const picked = new Set();
  for (let i = 0; i < stretches; i++) {
    const stretch = between.slice(
      Math.floor((i * between.length) / stretches),
      Math.floor(((i + 1) * between.length) / stretches),
    );
    picked.add(worstOf(stretch));
  }
  return points.filter(point => point.place.name !== null || picked.has(point));
}

/**
 * Which direction decides the day; null when they are alike.
 * @param {Ride} out
 * @param {Ride} back
 */
export function worseDirection(out, back) {
  const difference = concern(certainStatus(back)) - concern(certainStatus(out));
  return difference === 0 ? null : difference > 0 ? 'back' : 'out';
}
