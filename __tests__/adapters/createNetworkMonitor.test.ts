import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../src/infrastructure/adapters/phone/createNetworkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectReports(nativeStates: (boolean | null)[]): boolean[] {
  const reports: boolean[] = [];
  createNetworkMonitor().onChange(isConnected => reports.push(isConnected));
  const nativeListener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  nativeStates.forEach(isConnected => nativeListener?.({ isConnected } as NetInfoState));
  return reports;
}

it('disables the reachability probe', () => {
  createNetworkMonitor();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

it('reports the first state and then only changes', () => {
  expect(collectReports([false, false, true, true])).toEqual([false, true]);
});

it('reports an unknown state as connected', () => {
  expect(collectReports([null])).toEqual([true]);
});
