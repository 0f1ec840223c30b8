export const DEMO_PROJECT_ID = 'demo-towerhall';
/** A second emulated project, in which no trigger runs. */
export const HANDLER_PROJECT_ID = 'demo-towerhall-handlers';
export const DEMO_COMPLEX_ID = 'harbor-view';

const BASE_PORTS = {
  metro: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  inspector: 9229,
  hub: 4400,
  logging: 4502,
  eventarc: 9298,
  tasks: 9497,
};

export type Ports = typeof BASE_PORTS;

/** Shifts every port, so that several checkouts can run on one machine. */
export function getPortOffset(): number {
  return Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);
}

export function getPorts(portOffset = getPortOffset()): Ports {
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]);
  return Object.fromEntries(entries);
}
