// Quitting an app on a phone ends its timers. Here they would keep Jest's worker alive: a request
// to a terminated Firestore client never settles, so its timeout is never cleared.
const timers = new Set();
const { setTimeout: startTimer } = globalThis;

globalThis.setTimeout = Object.assign((...args) => {
  const timer = startTimer(...args);
  timers.add(timer);
  return timer;
}, startTimer);

afterAll(() => timers.forEach(timer => timer.unref()));
