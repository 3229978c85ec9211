import type { Route } from '../api/generated';
import { measureLine } from '../geometry/line';
import type { Position } from '../geometry/position';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const COORDINATE_DECIMALS = 6;
const ILLEGAL_XML_CHARACTERS = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

type GpxRoute = Pick<Route, 'geometry' | 'elevation' | 'waypoints' | 'nodes'>;

/** GPX 1.1 with one track of one segment, and the route's nodes and stops as waypoints. */
export function writeGpx(title: string, route: GpxRoute): string {
  const name = `<name>${escapeXml(title)}</name>`;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Spokeway" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${name}<copyright author="OpenStreetMap contributors">` +
      '<license>https://www.openstreetmap.org/copyright</license></copyright></metadata>',
    ...writeWaypoints(route),
    `<trk>${name}<type>cycling</type><trkseg>`,
    writeTrackPoints(route).join('\n'),
    '</trkseg></trk>',
    '</gpx>',
    '',
  ].join('\n');
}

function writeWaypoints({ nodes, waypoints }: GpxRoute): string[] {
  const nodePoints = nodes.map(node => ({ ...node, name: String(node.number), type: 'node' }));
  const stopPoints = waypoints
    .filter(waypoint => !nodes.some(node => node.id === waypoint.nodeId))
    .map(waypoint => ({ ...waypoint, name: waypoint.label, type: waypoint.role }));
  return [...nodePoints, ...stopPoints]
    .sort((first, second) => first.distM - second.distM)
    .map(point => {
      const name = point.name ? `<name>${escapeXml(point.name)}</name>` : '';
      return `<wpt ${writePosition(point)}>${name}<type>${point.type}</type></wpt>`;
    });
}

function writeTrackPoints({ geometry, elevation }: GpxRoute): string[] {
  const { positions, distancesM } = measureLine(geometry.coordinates);
  let sampleIndex = 0;
  return positions.map((position, index) => {
    const distM = distancesM[index]!;
    while (sampleIndex + 2 < elevation.length && elevation[sampleIndex + 1]!.distM < distM) {
      sampleIndex++;
    }
    const [before, after] = [elevation[sampleIndex], elevation[sampleIndex + 1]];
    if (!before || !after) {
      return `<trkpt ${writePosition(position)}/>`;
    }
    const fraction = Math.min((distM - before.distM) / (after.distM - before.distM || 1), 1);
    const eleM = before.eleM + (after.eleM - before.eleM) * fraction;
    return `<trkpt ${writePosition(position)}><ele>${eleM.toFixed(1)}</ele></trkpt>`;
  });
}

function writePosition({ lat, lon }: Position): string {
  return `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
}

function escapeXml(text: string): string {
  return text
    .replace(ILLEGAL_XML_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
