import { isAlertFor, isCoveredByReads, RECENT_READ_COUNT } from '../../src/domain/announcement';

describe('isAlertFor', () => {
  const alert = { urgency: 'urgent', towerIds: ['a'], createdAt: 2000, resolvedAt: null };

  it('is true for a member of a targeted tower', () => {
    expect(isAlertFor(alert, { towerId: 'a', approvedAt: 1000 })).toBe(true);
  });

  it('is false for a member of another tower', () => {
    expect(isAlertFor(alert, { towerId: 'b', approvedAt: 1000 })).toBe(false);
  });
});

describe('isCoveredByReads', () => {
  const oldestReadAt = 1000;
  const rows = Array.from({ length: RECENT_READ_COUNT }, (_, index) => ({
    readAt: oldestReadAt + index * 100,
  })).reverse();

  it('is true for an announcement that is newer than the oldest loaded read', () => {
    expect(isCoveredByReads({ createdAt: oldestReadAt + 1 }, { rows, hasMore: true })).toBe(true);
  });

  it('is false for an announcement that predates a full page of cached reads', () => {
    expect(isCoveredByReads({ createdAt: oldestReadAt - 1 }, { rows, hasMore: false })).toBe(false);
  });
});
