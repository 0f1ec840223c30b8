import { formatAge, formatCalendarDate, formatDateTime } from '../../src/domain/time';

const SEOUL_NOON = { now: Date.parse('2027-03-10T03:00Z'), timezone: 'Asia/Seoul' };

it("formats a time on the complex's day, not the UTC day", () => {
  expect(formatDateTime(Date.parse('2027-03-09T21:30Z'), SEOUL_NOON)).toBe('Today, 6:30\u00A0AM');
});

it.each([
  ['2027-03-10T03:05Z', 'Just now'],
  ['2027-03-10T02:48Z', '12 min ago'],
  ['2027-03-09T22:00Z', '5 h ago'],
  ['2027-03-09T01:00Z', 'Yesterday'],
  ['2027-01-04T01:00Z', 'Jan 4'],
  ['2026-12-30T01:00Z', 'Dec 30, 2026'],
])('formats the age of %s as %s', (time, expected) => {
  expect(formatAge(Date.parse(time), SEOUL_NOON)).toBe(expected);
});

it('does not shift a calendar date west of UTC', () => {
  const context = { ...SEOUL_NOON, timezone: 'America/Los_Angeles' };

  expect(formatCalendarDate('2027-03-01', context)).toBe('Mar 1');
});
