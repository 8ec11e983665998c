import { formatRelativeTime } from '../relative-time';

const CURRENT_TIME_MS = Date.parse('2027-03-10T15:00:00');

test.each([
  ['2027-03-10T15:00:10', 'Just now'],
  ['2027-03-10T14:59:30', 'Just now'],
  ['2027-03-10T14:01:00', '59 min ago'],
  ['2027-03-10T13:10:00', '1 hour ago'],
  ['2027-03-10T13:00:00', '2 hours ago'],
  ['2027-03-09T23:00:00', 'Yesterday'],
  ['2027-01-12T12:00:00', '12 Jan'],
  ['2026-12-12T12:00:00', '12 Dec 2026'],
])('formats %s as %j', (timestamp, expectedText) => {
  expect(formatRelativeTime(Date.parse(timestamp), CURRENT_TIME_MS)).toBe(expectedText);
});
