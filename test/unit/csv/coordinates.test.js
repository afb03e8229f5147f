import { parseCoordinate, parseCoordinatePair } from '../../../helpers/coordinates';

test.each([
  '-1.5',
  '−1,5',
  '－１．５',
  '-1.5°',
  '1.5 S',
  's1.5',
  `1°30'S`,
  `1° 30' 00" S`,
  `-1°30′0″`,
])('reads the latitude %s', (text) => {
  expect(parseCoordinate(text, 'lat')).toBe(-1.5);
});

test('keeps the sign of an angle under one degree', () => {
  expect(parseCoordinate(`-0°30'`, 'lat')).toBe(-0.5);
});

test.each(['36.8 E', '-1.5 N', `1°75'S`, '-1.234.567', ''])('finds no latitude in %j', (text) => {
  expect(parseCoordinate(text, 'lat')).toBeNull();
});

test.each([
  '-1.5, 36.25',
  '-1.5,36.25',
  '-1.5 36.25',
  '(-1.5, 36.25)',
  '-1,5; 36,25',
  '-1,5, 36,25',
  '-1,5,36,25',
  '1.5° S, 36.25° E',
  `1° 30' S 36° 15' E`,
])('reads the pair %s', (text) => {
  expect(parseCoordinatePair(text)).toEqual({ lat: -1.5, lng: 36.25 });
});

test.each(['-1,29', '-1.29', '1,5,36', '-1.5, 36.25, 1700', 'Nairobi, Kenya'])(
  'finds no pair in %s',
  (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
  },
);
