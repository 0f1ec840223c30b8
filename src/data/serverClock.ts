import type { Unsubscribe } from '../domain/interfaces/Unsubscribe';
import { MINUTE_MS } from '../domain/time';

/** The server's time, so that a wrong phone clock changes no age, deadline or expiry. */
export interface ServerClock {
  getNow(): number;
  synchronize(serverTime: number): void;
  /** Reports a correction that is large enough to change a displayed time. */
  onCorrection(listener: () => void): Unsubscribe;
}

export function createServerClock(): ServerClock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;
  const getNow = () => Date.now() + offsetMs;
  return {
    getNow,
    synchronize: serverTime => {
      const correctionMs = serverTime - getNow();
      offsetMs += correctionMs;
      if (Math.abs(correctionMs) >= MINUTE_MS) {
        listeners.forEach(listener => listener());
      }
    },
    onCorrection: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
