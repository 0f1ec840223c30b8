/** The server's time, so that a wrong phone clock changes no age, deadline or expiry. */
export interface ServerClock {
  getNow(): number;
  synchronize(serverTime: number): void;
}

export function createServerClock(): ServerClock {
  let offsetMs = 0;
  return {
    getNow: () => Date.now() + offsetMs,
    synchronize: serverTime => {
      offsetMs = serverTime - Date.now();
    },
  };
}
