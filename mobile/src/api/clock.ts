import { SECOND, type Instant } from '@hypno/contract/time';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { correctOffset, type ClockSample } from './clock-offset';

const useOffset = create<number>(() => 0);

export function setClockBy(sample: ClockSample): void {
  useOffset.setState((offset) => correctOffset(offset, sample));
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
