import { createFormatters } from './createFormatters';

const english = createFormatters('en');
const german = createFormatters('de');

test.each([
  [0, '0', 'm'],
  [234, '230', 'm'],
  [994, '990', 'm'],
  [995, '1.0', 'km'],
  [14_870, '14.9', 'km'],
  [99_949, '99.9', 'km'],
  [99_950, '100', 'km'],
  [1_200_000, '1,200', 'km'],
])('rounds a distance of %d m to %s %s', (distanceM, value, unit) => {
  expect(english.getDistanceQuantity(distanceM)).toEqual({ value, unit });
});

test('writes a German distance with a comma and a no-break space', () => {
  expect(german.formatDistance(14_870)).toBe('14,9\u00A0km');
});

test.each([
  [0, '0:00'],
  [10, '0:01'],
  [3540, '0:59'],
  [3590, '1:00'],
  [90_300, '25:05'],
])('writes a duration of %d s as %s', (durationS, value) => {
  expect(english.getDurationQuantity(durationS)).toEqual({ value, unit: 'h' });
});

test.each([
  [64.4, '64'],
  [-0.3, '0'],
  [-4, '-4'],
])('rounds an elevation of %d m to %s', (elevationM, value) => {
  expect(english.getElevationQuantity(elevationM).value).toBe(value);
});

test.each([
  [120, '1\u00A0kB'],
  [999_000, '999\u00A0kB'],
  [999_001, '1.0\u00A0MB'],
])('writes a file size of %d bytes as %s', (sizeBytes, expected) => {
  expect(english.formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  ['Europe/Berlin', '2026-07-01T22:05:00Z', '00:05'],
  ['Europe/Berlin', '2026-01-01T22:05:00Z', '23:05'],
  ['America/New_York', '2026-07-01T22:05:00Z', '18:05'],
])('writes the time in %s for %s', (timeZone, instant, expected) => {
  expect(english.formatTime(instant, timeZone)).toBe(expected);
});

test('writes a date in German', () => {
  expect(german.formatDate('2026-03-05T12:00:00Z', 'Europe/Berlin')).toBe('5. März 2026');
});

test('writes a whole rating with one decimal', () => {
  expect(german.formatRating(4)).toBe('4,0');
});

test('writes a fraction as a whole percentage', () => {
  expect(english.formatPercent(0.784)).toBe('78%');
});
