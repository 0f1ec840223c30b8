import { createMapStorage } from '../../dev/standIns/mapStorage';
import { openStorageBucket } from '../../src/data/storage/storageBucket';
import {
  createResidentsStore,
  MAX_CACHED_PROFILE_COUNT,
} from '../../src/presentation/store/residents.store';

const PROFILE = {
  id: 'ana',
  complexId: 'complex',
  displayName: 'Ana',
  towerId: 'a',
  role: 'resident',
};

async function createResidents(cachedRows) {
  const cache = await openStorageBucket(createMapStorage(), { prefix: '' });
  if (cachedRows) {
    await cache.write('residentProfiles', cachedRows);
  }
  const fetchProfiles = jest.fn(async () => [PROFILE]);
  return { fetchProfiles, cache, ...createResidentsStore({ fetchProfiles }, cache) };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('fetches the profiles of one render in one batch', async () => {
  const { getState, fetchProfiles } = await createResidents();

  ['ana', 'ben', 'ana'].forEach(getState().requestProfile);
  await jest.runAllTimersAsync();

  expect(fetchProfiles.mock.calls).toEqual([[['ana', 'ben']]]);
});

it('records a user without a profile as a former member', async () => {
  const { getState } = await createResidents();

  getState().requestProfile('ben');
  await jest.runAllTimersAsync();

  expect(getState().profiles.ben).toBeNull();
});

it('retries a failed request', async () => {
  const { getState, fetchProfiles } = await createResidents();
  fetchProfiles.mockRejectedValueOnce(new Error('unavailable'));

  getState().requestProfile('ana');
  await jest.runAllTimersAsync();

  expect(getState().profiles.ana).toEqual(PROFILE);
});

it('stops retrying when it is disposed', async () => {
  const { getState, fetchProfiles } = await createResidents();
  fetchProfiles.mockRejectedValue(new Error('unavailable'));
  getState().requestProfile('ana');
  await jest.advanceTimersByTimeAsync(0);

  getState().dispose();
  await jest.runAllTimersAsync();

  expect(fetchProfiles).toHaveBeenCalledTimes(1);
});

it('caches no response that arrives after it is disposed', async () => {
  const { getState, cache } = await createResidents();

  getState().requestProfile('ana');
  getState().dispose();
  await jest.runAllTimersAsync();

  expect(cache.read('residentProfiles')).toBeUndefined();
});

it('restores the cached profiles around a malformed one', async () => {
  const { getState } = await createResidents([{ id: 'broken' }, PROFILE]);

  expect(Object.keys(getState().profiles)).toEqual(['ana']);
});

it('evicts the least recently loaded profile from a full cache', async () => {
  const otherProfiles = Array.from({ length: MAX_CACHED_PROFILE_COUNT - 1 }, (_, index) => ({
    ...PROFILE,
    id: `other${index}`,
  }));
  const { getState, cache } = await createResidents([PROFILE, ...otherProfiles]);

  getState().storeProfiles({ ana: PROFILE, ben: { ...PROFILE, id: 'ben' } });

  const cachedIds = cache.read('residentProfiles').map(profile => profile.id);
  expect(['ana', 'other0'].filter(id => cachedIds.includes(id))).toEqual(['ana']);
});
