import { parseGpx } from './parseGpx';
import { writeGpx } from './writeGpx';

const ROUTE = {
  geometry: {
    type: 'LineString',
    coordinates: [
      [7, 51.5],
      [7, 51.5005],
      [7, 51.501],
    ],
  },
  elevation: [
    { distM: 0, eleM: 10 },
    { distM: 111, eleM: 20 },
  ],
  nodes: [{ id: 'n', number: 42, distM: 111, lat: 51.501, lon: 7 }],
  waypoints: [
    { role: 'start', label: 'A & B', distM: 0, lat: 51.5, lon: 7, nodeId: null },
    { role: 'destination', label: '', distM: 111, lat: 51.501, lon: 7, nodeId: 'n' },
  ],
};

const readBack = (title, route) => parseGpx(Buffer.from(writeGpx(title, route)));

test('a title with markup characters stays text', async () => {
  expect((await readBack('Rhein & Ruhr <Süd>/2', ROUTE)).name).toBe('Rhein & Ruhr <Süd>/2');
});

test('characters that XML forbids are dropped', async () => {
  expect((await readBack('a\u0001b\uD800c 🚲', ROUTE)).name).toBe('abc 🚲');
});

test('the line becomes one segment', async () => {
  expect((await readBack('Tour', ROUTE)).segments).toEqual([
    [
      { lat: 51.5, lon: 7 },
      { lat: 51.5005, lon: 7 },
      { lat: 51.501, lon: 7 },
    ],
  ]);
});

test('the elevation of each point is interpolated', () => {
  expect(writeGpx('Tour', ROUTE).match(/(?<=<ele>)[^<]*/g)).toEqual(['10.0', '15.0', '20.0']);
});

test('a route without elevation has no ele element', () => {
  expect(writeGpx('Tour', { ...ROUTE, elevation: [] })).not.toContain('<ele>');
});

test('stops and nodes are waypoints, each once and in riding order', () => {
  expect(writeGpx('Tour', ROUTE).match(/<wpt .*/g)).toEqual([
    '<wpt lat="51.500000" lon="7.000000"><name>A &amp; B</name><type>start</type></wpt>',
    '<wpt lat="51.501000" lon="7.000000"><name>42</name><type>node</type></wpt>',
  ]);
});

test('top-level elements follow the order of the GPX 1.1 schema', () => {
  const names = writeGpx('Tour', ROUTE).match(/(?<=<)(metadata|wpt|trk)\b/g);

  expect(names).toEqual(['metadata', 'wpt', 'wpt', 'trk']);
});
