/** @import { Forecast } from '../../utils/types' */
import { useMemo } from 'react';
import { usePhoneClock } from '../../api/device/usePhoneClock';
import { useBike } from '../../redux/hooks';
import { isStale } from '../../utils/forecast/freshness';
import { timeline } from '../../utils/forecast/timeline';
import { foreignOffset } from '../../utils/format/time';
import { createJudge } from '../../utils/risk/assess';

/** A forecast judged for the rider's bike, following the clock. @param {Forecast | null} forecast */
export function useVerdicts(forecast) {
  const bike = useBike();
  const phone = usePhoneClock();
  return useMemo(() => {
    if (!forecast) {
      return null;
    }
    const judge = createJudge(forecast.hours, bike);
    return {
      forecast,
      judge,
      slots: timeline(forecast, judge, phone.now),
      stale: isStale(forecast.fetchedAt, phone.now),
      clock: { ...phone, zone: forecast.zone },
      foreignOffset: foreignOffset(forecast.zone, phone.zone, phone.now),
    };
  }, [forecast, bike, phone]);
}

/** @typedef {NonNullable<ReturnType<typeof useVerdicts>>} Verdicts */
