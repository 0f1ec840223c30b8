import {
  createConnectionStore,
  reconnectWhileOffline,
} from '../../src/presentation/store/connection.store';

let connection;
let reconnect;

beforeEach(() => {
  jest.useFakeTimers();
  connection = createConnectionStore();
  reconnect = jest.fn();
  reconnectWhileOffline(connection, reconnect);
  connection.getState().setNetworkConnected(false);
});
afterEach(() => jest.useRealTimers());

it('reconnects at growing intervals while offline', () => {
  const delays = [1, 2, 3, 4].map(() => {
    const startTime = Date.now();
    jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
  });

  expect(delays).toEqual([4_000, 12_000, 36_000, 60_000]);
});

it('stops reconnecting once online', () => {
  connection.getState().setNetworkConnected(true);

  jest.runAllTimers();

  expect(reconnect).not.toHaveBeenCalled();
});

it('reconnects if the device was already offline at launch', () => {
  const reconnectAfterLaunch = jest.fn();
  reconnectWhileOffline(connection, reconnectAfterLaunch);

  jest.runOnlyPendingTimers();

  expect(reconnectAfterLaunch).toHaveBeenCalledTimes(1);
});
