import fc from 'fast-check';
import { recordMilestone } from '../../dev/seed/requestInsights';
import { getMonthStart } from '../../src/domain/calendarMonth';
import { formatDuration, getMonthInsights } from '../../src/domain/requestInsights';
import { listMilestones, roundToMinutes, summarizeTally } from '../../src/domain/requestTally';
import { MINUTE_MS } from '../../src/domain/time';

const SEED = 5;
const CREATED_AT = Date.parse('2027-01-01T12:00Z');
const MINUTES_IN_YEAR = 525_600;

function buildTally(durationsInMinutes) {
  const tally = {};
  for (const minutes of durationsInMinutes) {
    const endTime = CREATED_AT + minutes * MINUTE_MS;
    const request = { createdAt: CREATED_AT, acknowledgedAt: endTime, resolvedAt: endTime };
    listMilestones(request, 'UTC').forEach(milestone => recordMilestone(tally, milestone));
  }
  return tally;
}

function getMedian(durationsInMinutes) {
  return summarizeTally(buildTally(durationsInMinutes)).medianMinutesToResolve;
}

describe('median duration', () => {
  it.each([
    [[], null],
    [[100, 9, 20], 20],
    [[10, 10, 30, 500], 20],
  ])('of %j is %p', (durations, expected) => {
    expect(getMedian(durations)).toBe(expected);
  });

  it('is within 0.5% of the exact median', () => {
    const durations = fc.array(fc.nat(MINUTES_IN_YEAR), { minLength: 1 });
    const property = fc.property(durations, minutes => {
      const sorted = [...minutes].sort((first, second) => first - second);
      const middle = (sorted.length - 1) / 2;
      const expected = (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
      expect(Math.abs(getMedian(minutes) - expected)).toBeLessThanOrEqual(expected * 0.005);
    });

    fc.assert(property, { seed: SEED });
  });
});

it('keeps a tally of 50,000 different durations under 100 KB', () => {
  const tally = {};
  for (let index = 0; index < 50_000; index += 1) {
    const elapsedMinutes = roundToMinutes(index * 10 * MINUTE_MS);
    recordMilestone(tally, { kind: 'acknowledged', elapsedMinutes });
    recordMilestone(tally, { kind: 'resolved', elapsedMinutes });
  }

  expect(JSON.stringify(tally).length).toBeLessThan(100_000);
});

it('stores durations that agree in three digits under one key', () => {
  expect(buildTally([12_301, 12_349]).resolved).toEqual({ 12_300: 2 });
});

it('carries the backlog through a month without activity', () => {
  const figures = { openedCount: 4, reopenedCount: 1, resolvedCount: 1, cancelledCount: 1 };
  const data = {
    summaries: [{ month: '2027-03', figuresByScope: { pool: figures } }],
    backlog: { countsByScope: { pool: 7 } },
  };

  expect(getMonthInsights(data, '2027-02', 'pool').backlogCount).toBe(4);
});

it.each([
  ['2027-01', 'America/New_York', '2027-01-01T05:00Z'],
  ['2027-07', 'America/New_York', '2027-07-01T04:00Z'],
  ['2027-03', 'Asia/Seoul', '2027-02-28T15:00Z'],
])('starts %s in %s at %s', (month, timezone, expected) => {
  expect(getMonthStart(month, timezone)).toBe(Date.parse(expected));
});

it.each([
  [45, '45 min'],
  [59.5, '1 h'],
  [210, '3.5 h'],
  [1440, '1 day'],
  [3024, '2.1 days'],
])('formats %p minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
