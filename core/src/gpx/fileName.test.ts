import { toGpxFileName } from './fileName';

test.each([
  ['Rhein & Ruhr <Süd>/2', 'Rhein & Ruhr Süd 2.gpx'],
  ['../../etc/passwd', 'etc passwd.gpx'],
  ['Sunday.GPX', 'Sunday.gpx'],
  ['two\nlines', 'two lines.gpx'],
  [' ?? ', 'Tour.gpx'],
])('title %j becomes %j', (title, expectedName) => {
  expect(toGpxFileName(title)).toBe(expectedName);
});

test('a name that collides regardless of case gets the first free number', () => {
  expect(toGpxFileName('Loop', ['loop.gpx', 'Loop (2).gpx'])).toBe('Loop (3).gpx');
});

test('a long title fits into 255 bytes', () => {
  expect(Buffer.byteLength(toGpxFileName('🚲'.repeat(80)))).toBeLessThanOrEqual(255);
});
