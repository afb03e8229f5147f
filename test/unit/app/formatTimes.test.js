import {
  formatAge,
  formatDayAndTime,
  formatDuration,
  formatRecentTime,
} from '../../../helpers/formatTimes';

const CLOCK = { nowMs: Date.parse('2025-05-03T06:00:00Z'), timeZone: 'Africa/Nairobi' };

test.each([
  [59, '59 s'],
  [3599, '59 min'],
  [3600, '1 h'],
  [17_700, '4 h 55 min'],
  [266_400, '3 d 2 h'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds * 1000).replaceAll('\u00A0', ' ')).toBe(expected);
});

test('formats a time that is ahead of the clock as just now', () => {
  expect(formatAge(CLOCK.nowMs + 9000, CLOCK.nowMs)).toBe('just now');
});

test.each([
  ['2025-05-02T21:05:00Z', '00:05'],
  ['2025-05-02T20:55:00Z', '2 May, 23:55'],
  ['2024-12-31T12:00:00Z', '31 Dec 2024, 15:00'],
])('formats %s in the organisation’s zone as %s', (time, expected) => {
  expect(formatRecentTime(Date.parse(time), CLOCK)).toBe(expected);
});

test('names the previous local day Yesterday', () => {
  expect(formatDayAndTime(Date.parse('2025-05-02T20:55:00Z'), CLOCK)).toBe('Yesterday 23:55');
});
