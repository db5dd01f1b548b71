import {
  formatCount,
  formatDuration,
  formatRelativeDate,
} from '../../src/utils/format';

test.each([
  [0, '0 credits'],
  [1, '1 credit'],
  [1200, '1,200 credits'],
])('formatCount(%i) is "%s"', (count, expected) => {
  expect(formatCount(count, 'credit')).toBe(expected);
});

test('formatDuration pads the seconds', () => {
  expect(formatDuration(65)).toBe('1:05');
});

test.each([
  ['2027-01-01T00:00:00', 'Today'],
  ['2026-12-31T23:59:00', 'Yesterday'],
  ['2026-12-30T12:00:00', '30 Dec 2026'],
  ['2027-02-11T12:00:00', '11 Feb'],
])('on 1 January 2027, %s is "%s"', (time, expected) => {
  expect(formatRelativeDate(time, new Date(2027, 0, 1, 0, 5))).toBe(expected);
});
