import fc from 'fast-check';
import { createMapStorage } from '../../dev/standIns/mapStorage';
import { openStorageBucket } from '../../src/data/storage/storageBucket';
import { createConnectionStore } from '../../src/presentation/store/connection.store';
import { STALL_TIMEOUT_MS } from '../../src/presentation/store/live/liveQuery';
import { createLiveRegistry } from '../../src/presentation/store/live/liveRegistry';

const FIRST_ROW = { id: 'first' };
const SECOND_ROW = { id: 'second' };

let cache;
let connection;

beforeEach(async () => {
  jest.useFakeTimers();
  cache = await openStorageBucket(createMapStorage(), { prefix: '' });
  connection = createConnectionStore();
});
afterEach(() => jest.useRealTimers());

function createRegistry() {
  return createLiveRegistry({ cache, connection, getNow: Date.now });
}

/** A list source whose open subscriptions a test drives through `observers`. */
function createSource() {
  const observers = new Set();
  return {
    key: 'rows?all',
    collectionName: 'rows',
    pageSize: 2,
    observers,
    parseRow: row => (row?.id ? row : null),
    subscribe: jest.fn(observer => {
      observers.add(observer);
      return { unsubscribe: () => observers.delete(observer), loadMore: () => {} };
    }),
    emitRows: rows => observers.forEach(observer => observer.onValue({ rows, hasMore: false })),
    emitError: code => [...observers].forEach(observer => observer.onError({ code })),
    emitDisconnect: () => observers.forEach(observer => observer.onDisconnect()),
  };
}

function subscribeToList(registry = createRegistry()) {
  const source = createSource();
  const query = registry.getList(source);
  return { source, query, unsubscribe: query.subscribe(() => {}) };
}

/** The source of `FIRST_ROW`, which emits it once per subscription. */
function createDocumentSource() {
  return {
    ...createSource(),
    key: 'rows/first',
    id: 'first',
    subscribe: observer => {
      observer.onValue(FIRST_ROW);
      return () => {};
    },
  };
}

describe('the cache', () => {
  it('provides the first page before the server answers', () => {
    subscribeToList().source.emitRows([FIRST_ROW, SECOND_ROW, { id: 'third' }]);

    expect(subscribeToList().query.getState().value.rows).toEqual([FIRST_ROW, SECOND_ROW]);
  });

  it('omits a malformed row', () => {
    cache.write('rows?all', [7, FIRST_ROW]);

    expect(subscribeToList().query.getState().value.rows).toEqual([FIRST_ROW]);
  });

  it('forgets a list that the server denies', () => {
    const { source } = subscribeToList();
    source.emitRows([FIRST_ROW]);

    source.emitError('permission-denied');

    expect(subscribeToList().query.getState().value).toBeUndefined();
  });

  it('provides a document from the open list that contains it', () => {
    const registry = createRegistry();
    subscribeToList(registry).source.emitRows([FIRST_ROW]);

    const query = registry.getDocument(createDocumentSource());

    expect(query.getState().value).toEqual(FIRST_ROW);
  });
});

describe('a document whose row has changed in an open list', () => {
  const EDITED_ROW = { ...FIRST_ROW, text: 'Edited' };
  const source = createDocumentSource();
  let registry;
  let firstQuery;
  let unsubscribe;

  beforeEach(() => {
    registry = createRegistry();
    firstQuery = registry.getDocument(source);
    unsubscribe = firstQuery.subscribe(() => {});
    subscribeToList(registry).source.emitRows([EDITED_ROW]);
  });

  it("reopens with the list's row", () => {
    unsubscribe();

    expect(registry.getDocument(source).getState().value).toEqual(EDITED_ROW);
  });

  it('shares one query among the components that reopen it', () => {
    unsubscribe();

    expect(registry.getDocument(source)).toBe(registry.getDocument(source));
  });

  it('keeps its query while it has a listener', () => {
    expect(registry.getDocument(source)).toBe(firstQuery);
  });
});

it('keeps the identity of an unchanged row', () => {
  const { source, query } = subscribeToList();
  source.emitRows([FIRST_ROW]);

  source.emitRows([SECOND_ROW, { ...FIRST_ROW }]);

  expect(query.getState().value.rows[1]).toBe(FIRST_ROW);
});

describe('after an error', () => {
  it('doubles the delay before each resubscription', () => {
    const { source } = subscribeToList();

    const delays = [1, 2, 3].map(() => {
      const errorTime = Date.now();
      source.emitError('internal');
      jest.advanceTimersToNextTimer();
      return Date.now() - errorTime;
    });

    expect(delays).toEqual([1_000, 2_000, 4_000]);
  });

  it('resubscribes to as many rows as were loaded', () => {
    const { source } = subscribeToList();
    source.emitRows([FIRST_ROW, SECOND_ROW, { id: 'third' }]);

    source.emitError('internal');
    jest.advanceTimersToNextTimer();

    expect(source.subscribe).toHaveBeenLastCalledWith(expect.anything(), 3);
  });

  it('does not resubscribe if permission was denied', () => {
    const { source } = subscribeToList();

    source.emitError('permission-denied');
    jest.runAllTimers();

    expect(source.subscribe).toHaveBeenCalledTimes(1);
  });
});

describe('the offline state', () => {
  it('starts when a subscription gets no answer in time', () => {
    subscribeToList();

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(connection.getState().isOffline).toBe(true);
  });

  it('ends when the answer arrives', () => {
    const { source } = subscribeToList();
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    source.emitRows([]);

    expect(connection.getState().isOffline).toBe(false);
  });
});

it('holds at most one subscription, and none without listeners, after any events', () => {
  const events = ['subscribe', 'unsubscribe', 'rows', 'error', 'disconnect', 'refresh', 'wait'];

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...events), { maxLength: 40 }), eventNames => {
      const source = createSource();
      const query = createRegistry().getList(source);
      const unsubscribers = [];
      const handlers = {
        subscribe: () => unsubscribers.push(query.subscribe(() => {})),
        unsubscribe: () => unsubscribers.pop()?.(),
        rows: () => source.emitRows([FIRST_ROW]),
        error: () => source.emitError('internal'),
        disconnect: source.emitDisconnect,
        refresh: query.refresh,
        wait: () => jest.advanceTimersByTime(STALL_TIMEOUT_MS),
      };
      for (const eventName of eventNames) {
        handlers[eventName]();
        expect(source.observers.size).toBeLessThanOrEqual(Math.min(1, unsubscribers.length));
      }
      unsubscribers.forEach(unsubscribe => unsubscribe());
      expect(jest.getTimerCount()).toBe(0);
    }),
    { seed: 1 },
  );
});
