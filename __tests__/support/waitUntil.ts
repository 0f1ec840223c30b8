export const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

/** Polls until `getValue` returns a truthy value, and resolves to it. */
export async function waitUntil(getValue, timeoutMs = WAIT_TIMEOUT_MS) {
  // Created before the first `await`, so that its stack names the caller.
  const timeoutError = new Error(
    `Condition not met: timeoutMs=${timeoutMs}, condition=${getValue}`,
  );
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw timeoutError;
}
