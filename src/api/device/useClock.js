import { useSyncExternalStore } from 'react';
import { MINUTE } from '../../utils/time/durations';
import { watchForeground } from './foreground';

/** @param {() => void} onTick */
function subscribe(onTick) {
  /** @type {ReturnType<typeof setTimeout>} */
  let timer;
  const tick = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    onTick();
  };
  tick();
  const unwatch = watchForeground(tick);
  return () => {
    clearTimeout(timer);
    unwatch();
  };
}

/** The time, to the minute. */
export const useClock = () =>
  useSyncExternalStore(subscribe, () => Math.floor(Date.now() / MINUTE) * MINUTE);
