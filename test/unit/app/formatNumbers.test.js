import { formatCount, formatNumber, formatQuantity } from '../../../helpers/formatNumbers';

test.each([
  [1234567.891, 1, '1,234,567.9'],
  [0.12345, 4, '0.1235'],
  [-2.44, 1, '−2.4'],
  [-0.04, 1, '0.0'],
  [0, 0, '0'],
])('formats %d with %d decimals as %s', (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});

test.each([null, undefined, NaN, Infinity])('formats %s as a dash, not as zero', (value) => {
  expect(formatNumber(value)).toBe('—');
});

test('gives a missing value no unit', () => {
  expect(formatQuantity({ value: '—', unit: 'kW' })).toBe('—');
});

test.each([
  [1, '1 site'],
  [1200, '1,200 sites'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'site')).toBe(expected);
});
