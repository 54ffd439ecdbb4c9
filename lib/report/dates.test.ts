import { formatDateTime, formatDayHeading } from './dates';

it.each([
  [new Date(2027, 0, 1, 0, 0), new Date(2027, 0, 1, 23, 59), 'Today'],
  [new Date(2026, 11, 31, 23, 59), new Date(2027, 0, 1, 0, 0), 'Yesterday'],
  [new Date(2027, 0, 8), new Date(2027, 0, 10), 'Jan 8'],
  [new Date(2026, 0, 10), new Date(2027, 0, 10), 'Jan 10, 2026'],
])('heads %s on %s with %s', (date, now, expectedHeading) => {
  expect(formatDayHeading(date, now)).toBe(expectedHeading);
});

it('writes a date with its local time', () => {
  expect(formatDateTime(new Date(2027, 0, 10, 9, 41))).toMatch(/^January 10, 2027 at 9:41\sAM$/);
});
