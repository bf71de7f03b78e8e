/** @import { Forecast } from '../../utils/types' */
/** @import { Analysed } from './useRouteAnalysis' */
import { useMemo } from 'react';
import { usePhoneClock } from '../../api/device/usePhoneClock';
import { useBike } from '../../redux/hooks';
import { isStale } from '../../utils/forecast/freshness';
import { hoursAhead } from '../../utils/forecast/timeline';
import { beats, bestDeparture, judgeDepartures } from '../../utils/route/departures';
import { createCourse } from '../../utils/route/ride';
import { reversed } from '../../utils/route/sample';

/**
 * `leaveAt` null means now. `backAt` is null with no ride back, and 0 while its hour is not picked.
 * @typedef {{ leaveAt: number | null, speedKmh: number, backAt: number | null }} Timing
 */

/** @param {import('../../utils/route/ride').CoursePoint[]} course @param {number} now @param {number} speedKmh */
function departuresOf(course, now, speedKmh) {
  const first = /** @type {Forecast} */ (course.find(point => point.forecast)?.forecast);
  return { first, rides: judgeDepartures(course, hoursAhead(first, now), now, speedKmh) };
}

/**
 * Every departure of the route, both ways, judged from the forecasts already held.
 * @param {Analysed} analysed
 * @param {Timing} timing
 */
export function useRides({ samples, weather }, { leaveAt, speedKmh, backAt }) {
  const bike = useBike();
  const phone = usePhoneClock();
  const { now } = phone;
  const returns = backAt !== null;

  const course = useMemo(
    () => createCourse(samples, weather.bySpot, bike),
    [samples, weather, bike],
  );
  const outward = useMemo(() => departuresOf(course, now, speedKmh), [course, now, speedKmh]);
  const homeward = useMemo(
    () => (returns ? departuresOf(reversed(course), now, speedKmh) : null),
    [returns, course, now, speedKmh],
  );

  // A chosen hour that has begun means now.
  const out = outward.rides.find(ride => ride.departAt >= (leaveAt ?? 0)) ?? outward.rides[0];
  const backRides = homeward?.rides.filter(ride => ride.departAt >= out.arriveAt) ?? [];
  const back = backRides.find(ride => ride.departAt === backAt) ?? null;
  const best = bestDeparture(outward.rides.filter(ride => !back || ride.arriveAt <= back.departAt));

  return {
    phone,
    stale: isStale(weather.fetchedAt, now),
    notice: outward.first.notice,
    out,
    back,
    better: best && beats(best, out) ? best : null,
    outward: { rides: outward.rides, zone: outward.first.zone },
    homeward: homeward && { rides: backRides, zone: homeward.first.zone },
  };
}

/** @typedef {ReturnType<typeof useRides>} Rides */
