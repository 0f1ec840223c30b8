// The Firestore emulator sometimes fails a commit, or stalls a listener, while another client's
// stream is closing. The first failure is still printed, and needs a fix if it has another cause.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
