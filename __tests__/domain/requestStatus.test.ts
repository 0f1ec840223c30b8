import fc from 'fast-check';
import {
  canChangeStatus,
  isOpenStatus,
  isReopening,
  REQUEST_STATUSES,
} from '../../src/domain/requestStatus';

const SEED = 5;

const attempts = fc.array(
  fc.record({
    actor: fc.record({ isManager: fc.boolean(), isReporter: fc.boolean() }),
    toStatus: fc.constantFrom(...REQUEST_STATUSES),
  }),
  { maxLength: 200, size: 'max' },
);

function listVisitedStatuses(attemptList) {
  const statuses = ['submitted'];
  for (const { actor, toStatus } of attemptList) {
    if (canChangeStatus(actor, { fromStatus: statuses.at(-1), toStatus })) {
      statuses.push(toStatus);
    }
  }
  return statuses;
}

it('keeps any sequence of attempts in the specified order', () => {
  const validHistory =
    /^submitted( cancelled| acknowledged( in_progress resolved)*( in_progress| in_progress resolved closed)?)?$/;

  const property = fc.property(attempts, attemptList => {
    expect(listVisitedStatuses(attemptList).join(' ')).toMatch(validHistory);
  });

  fc.assert(property, { seed: SEED });
});

it('lets a manager cancel a request that they filed', () => {
  const actor = { isManager: true, isReporter: true };

  expect(canChangeStatus(actor, { fromStatus: 'submitted', toStatus: 'cancelled' })).toBe(true);
});

it.each([false, true])("denies cancelling another user's request when isManager=%s", isManager => {
  const actor = { isManager, isReporter: false };

  expect(canChangeStatus(actor, { fromStatus: 'submitted', toStatus: 'cancelled' })).toBe(false);
});

it.each([
  ['resolved', 'in_progress', true],
  ['acknowledged', 'in_progress', false],
  ['resolved', 'closed', false],
])('isReopening from %s to %s is %s', (fromStatus, toStatus, expected) => {
  expect(isReopening({ fromStatus, toStatus })).toBe(expected);
});

it('counts a request as open until it is resolved or cancelled', () => {
  expect(REQUEST_STATUSES.filter(isOpenStatus)).toEqual([
    'submitted',
    'acknowledged',
    'in_progress',
  ]);
});
