import { SECOND, type Instant } from '@hypno/contract/time';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { correctOffset, type ClockSample } from './clock-offset';
import { personStore } from './person-store';

const useSavedOffset = personStore('clock', { offset: 0 });
const useOffset = create<number>(() => useSavedOffset.getState().offset);
let measured = false;

// A launch with no connection goes by the last run's measurement.
useSavedOffset.subscribe(({ offset }) => {
  if (!measured) useOffset.setState(offset);
});

export function setClockBy(sample: ClockSample): void {
  const offset = correctOffset(useOffset.getState(), sample);
  measured = true;
  useOffset.setState(offset);
  if (offset !== useSavedOffset.getState().offset) useSavedOffset.setState({ offset });
}

/** The time by the server's clock, which a device's may be minutes away from. */
export function serverNow(): Instant {
  return new Date(Date.now() + useOffset.getState()).toISOString();
}

/** `serverNow`, brought up to date at each whole `everyMs` and whenever the clock is corrected. */
export function useNow(everyMs = SECOND): Instant {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (): void => {
      clearTimeout(timer);
      timer = setTimeout(tick, everyMs - (Date.parse(serverNow()) % everyMs));
    };
    const tick = (): void => {
      setNow(serverNow());
      wait();
    };
    wait();
    const stopWatching = useOffset.subscribe(tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [everyMs]);

  return now;
}
