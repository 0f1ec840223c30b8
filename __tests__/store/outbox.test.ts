import fc from 'fast-check';
import { createMapStorage } from '../../dev/standIns/mapStorage';
import { openStorageBucket } from '../../src/data/storage/storageBucket';
import { AppError } from '../../src/domain/errors';
import { createConnectionStore } from '../../src/presentation/store/connection.store';
import { createOutboxStore } from '../../src/presentation/store/outbox.store';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };
const CONVERSATION_IDS = ['first', 'second'];

/** An outbox whose writes stay in `requests` until the test answers them. */
async function createOutboxFixture(storedEntries = new Map()) {
  const connection = createConnectionStore();
  const fixture = { connection, requests: [], queued: [], committed: [] };

  function sendMessage(message) {
    return new Promise((resolve, reject) => fixture.requests.push({ message, resolve, reject }));
  }

  fixture.restartOutbox = async () => {
    fixture.outbox?.dispose();
    fixture.requests = [];
    const drafts = await openStorageBucket(createMapStorage(storedEntries), { prefix: '' });
    fixture.outbox = createOutboxStore({ sendMessage }, drafts, connection);
  };

  fixture.queueMessage = (conversationId = 'first') => {
    const message = { id: `m${fixture.queued.length}`, conversationId, text: 'Hi', queuedAt: 0 };
    fixture.queued.push(message);
    fixture.outbox.dispatchEvent({ type: 'queued', message });
  };

  /** `outcome` is `acknowledged`, `unacknowledged` (committed), `dropped` or `denied`. */
  fixture.answerRequest = async (outcome, index = 0) => {
    const [{ message, resolve, reject }] = fixture.requests.splice(index, 1);
    const isCommitted = outcome === 'acknowledged' || outcome === 'unacknowledged';
    if (isCommitted && !fixture.committed.some(other => other.id === message.id)) {
      fixture.committed.push(message);
    }
    if (outcome === 'acknowledged') {
      resolve();
    } else {
      reject(new AppError(outcome === 'denied' ? 'permission-denied' : 'deadline-exceeded', ''));
    }
    await new Promise(setImmediate);
  };

  fixture.reconnectNetwork = () => {
    connection.getState().setNetworkConnected(false);
    connection.getState().setNetworkConnected(true);
  };
  fixture.getStatuses = () => fixture.outbox.store.getState().entries.map(entry => entry.status);
  fixture.getRequestedIds = () => fixture.requests.map(request => request.message.id);

  await fixture.restartOutbox();
  return fixture;
}

describe('outbox', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createOutboxFixture();
    fixture.queueMessage();
  });

  it('lists a message as pending before the server answers', () => {
    expect(fixture.getStatuses()).toEqual(['pending']);
  });

  it('holds a message until the previous one is acknowledged', () => {
    fixture.queueMessage();

    expect(fixture.getRequestedIds()).toEqual(['m0']);
  });

  it('does not hold a message of another conversation', () => {
    fixture.queueMessage('second');

    expect(fixture.getRequestedIds()).toEqual(['m0', 'm1']);
  });

  it('fails the messages behind a failed one', async () => {
    fixture.queueMessage();

    await fixture.answerRequest('dropped');

    expect(fixture.getStatuses()).toEqual(['failed', 'failed']);
  });

  it('sends a failed message before a new one', async () => {
    await fixture.answerRequest('dropped');

    fixture.queueMessage();

    expect(fixture.getRequestedIds()).toEqual(['m0']);
  });

  it.each([
    ['dropped', ['m0']],
    ['denied', []],
  ])('after a %s write, reconnecting sends %j', async (outcome, expectedIds) => {
    await fixture.answerRequest(outcome);

    fixture.reconnectNetwork();

    expect(fixture.getRequestedIds()).toEqual(expectedIds);
  });

  it.each([
    ['denied', []],
    ['dropped', ['failed']],
  ])('after a %s write, discarding leaves %j', async (outcome, expectedStatuses) => {
    await fixture.answerRequest(outcome);

    fixture.outbox.dispatchEvent({ type: 'discarded', conversationId: 'first' });

    expect(fixture.getStatuses()).toEqual(expectedStatuses);
  });

  it.each([
    ['dropped', ['failed']],
    ['acknowledged', []],
  ])('after a %s write, a restart restores %j', async (outcome, expectedStatuses) => {
    await fixture.answerRequest(outcome);

    await fixture.restartOutbox();

    expect(fixture.getStatuses()).toEqual(expectedStatuses);
  });

  it('resumes a pending message after a restart, with the same id', async () => {
    await fixture.restartOutbox();

    expect(fixture.getRequestedIds()).toEqual(['m0']);
  });

  it('sends nothing after it is disposed', async () => {
    fixture.queueMessage();
    fixture.outbox.dispose();

    await fixture.answerRequest('acknowledged');

    expect(fixture.getRequestedIds()).toEqual([]);
  });

  it.each(['{', '{"id":1}', '[null,{"id":"m0"}]'])(
    'starts empty from the stored text %s',
    async json => {
      const corruptFixture = await createOutboxFixture(new Map([['outbox', json]]));

      expect(corruptFixture.getStatuses()).toEqual([]);
    },
  );
});

describe('outbox, for any sequence of actions and faults', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      action: fc.constantFrom(
        'queue',
        'queue',
        'answer',
        'answer',
        'retry',
        'reconnect',
        'deliver',
        'restart',
      ),
      conversationId: fc.constantFrom(...CONVERSATION_IDS),
      outcome: fc.constantFrom('acknowledged', 'unacknowledged', 'dropped', 'denied'),
    }),
    { maxLength: 40, size: 'max' },
  );

  function runStep(fixture, { action, conversationId, outcome }) {
    const index = fixture.requests.findIndex(
      request => request.message.conversationId === conversationId,
    );
    const ids = getIds(fixture.committed, conversationId);
    const actions = {
      queue: () => fixture.queueMessage(conversationId),
      answer: () => index >= 0 && fixture.answerRequest(outcome, index),
      retry: () => fixture.outbox.dispatchEvent({ type: 'retried', conversationId }),
      deliver: () => fixture.outbox.dispatchEvent({ type: 'delivered', ids }),
      reconnect: fixture.reconnectNetwork,
      restart: fixture.restartOutbox,
    };
    return actions[action]();
  }

  function getIds(messages, conversationId) {
    return messages.filter(row => row.conversationId === conversationId).map(row => row.id);
  }

  function assertAfterSteps(checkFixture) {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const fixture = await createOutboxFixture();
      for (const step of steps) {
        await runStep(fixture, step);
      }
      await checkFixture(fixture);
    });
    return fc.assert(property, PROPERTY_OPTIONS);
  }

  it('commits every message in order once the faults end', () =>
    assertAfterSteps(async fixture => {
      for (const conversationId of CONVERSATION_IDS) {
        fixture.outbox.dispatchEvent({ type: 'retried', conversationId });
      }
      while (fixture.requests.length > 0) {
        await fixture.answerRequest('acknowledged');
      }

      for (const id of CONVERSATION_IDS) {
        expect(getIds(fixture.committed, id)).toEqual(getIds(fixture.queued, id));
      }
    }));

  it('never has two requests open for one message', () =>
    assertAfterSteps(fixture => {
      const requestedIds = fixture.getRequestedIds();

      expect(requestedIds).toEqual([...new Set(requestedIds)]);
    }));

  it('never leaves a pending message without a request in its conversation', () =>
    assertAfterSteps(({ outbox, requests }) => {
      const { entries } = outbox.store.getState();
      const pendingEntries = entries.filter(entry => entry.status === 'pending');
      const activeIds = requests.map(request => request.message.conversationId);

      expect(pendingEntries.filter(entry => !activeIds.includes(entry.conversationId))).toEqual([]);
    }));
});
