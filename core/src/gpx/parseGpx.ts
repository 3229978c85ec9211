import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { DOMParser, type Element, Node, onErrorStopParsing } from '@xmldom/xmldom';

import { getDistanceM, type Position } from '../geometry/position';
import { GpxError } from './gpxError';

export const MAX_GPX_BYTES = 10_000_000;
const XML_DECLARATION_BYTES = 200;

export interface GpxPoint extends Position {
  eleM: number | null;
}

export interface GpxTrack {
  name: string | null;
  /** Non-empty, in file order. The gap between two segments is not part of the track. */
  segments: GpxPoint[][];
  lengthM: number;
}

/** Lets a caller refuse a file by its size, before reading it. */
export function checkGpxSize(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_BYTES) {
    throw new GpxError('too_large', `sizeBytes=${sizeBytes} exceeds the limit ${MAX_GPX_BYTES}`);
  }
}

/** Reads the tracks of a GPX 1.0 or 1.1 file, or its routes if it has no track point. */
export function parseGpx(bytes: Uint8Array): GpxTrack {
  checkGpxSize(bytes.length);
  const root = parseRootElement(decodeXml(bytes));
  const tracks = getChildren(root, 'trk');
  const routes = getChildren(root, 'rte');
  const trackSegments = readSegments(
    tracks.flatMap(track => getChildren(track, 'trkseg')),
    'trkpt',
  );
  const hasTrack = trackSegments.length > 0;
  const segments = hasTrack ? trackSegments : readSegments(routes, 'rtept');
  if (segments.length === 0) {
    const code = getChildren(root, 'wpt').length > 0 ? 'waypoints_only' : 'no_track';
    throw new GpxError(code, 'The file has no trkpt and no rtept element');
  }
  // GPX 1.0 has the name on the root element, GPX 1.1 in metadata.
  const name = [...getChildren(root, 'metadata'), root, ...(hasTrack ? tracks : routes)]
    .map(element => getChildText(element, 'name'))
    .find(Boolean);
  return { name: name ?? null, segments, lengthM: sumLengthsM(segments) };
}

function decodeXml(bytes: Uint8Array): string {
  const declaration = String.fromCharCode(...bytes.subarray(0, XML_DECLARATION_BYTES));
  const label = /<\?xml[^>]*encoding\s*=\s*["']([\w-]+)/.exec(declaration)?.[1] ?? 'utf-8';
  try {
    return legacyHookDecode(bytes, normalizeEncoding(label) ?? label).trim();
  } catch {
    throw new GpxError('malformed', `encoding=${label} is not supported`);
  }
}

function parseRootElement(text: string): Element {
  if (text === '') {
    throw new GpxError('empty', 'The file is empty');
  }
  if (!text.startsWith('<')) {
    throw new GpxError('not_xml', 'The file does not start with an XML element');
  }
  let root: Element | null;
  try {
    const parser = new DOMParser({ locator: false, onError: onErrorStopParsing });
    root = parser.parseFromString(text, 'text/xml').documentElement;
  } catch (error) {
    throw new GpxError('malformed', `The XML is truncated or malformed: ${String(error)}`);
  }
  if (root?.localName !== 'gpx') {
    throw new GpxError('not_gpx', `The root element is ${root?.localName}, expected gpx`);
  }
  return root;
}

/** Matches by local name, so that any namespace prefix, or none, is accepted. */
function getChildren(parent: Element, localName: string): Element[] {
  const children: Element[] = [];
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === Node.ELEMENT_NODE && node.localName === localName) {
      children.push(node as Element);
    }
  }
  return children;
}

function getChildText(parent: Element, localName: string): string | undefined {
  return getChildren(parent, localName)[0]?.textContent?.trim();
}

function readSegments(parents: Element[], pointName: string): GpxPoint[][] {
  return parents
    .map(parent => getChildren(parent, pointName).map(readPoint))
    .filter(points => points.length > 0);
}

function readPoint(element: Element): GpxPoint {
  const [latText, lonText] = [element.getAttribute('lat'), element.getAttribute('lon')];
  const [lat, lon] = [parseNumber(latText), parseNumber(lonText)];
  if (lat === null || lon === null || Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new GpxError('invalid_point', `lat=${latText}, lon=${lonText} is not a position`);
  }
  return { lat, lon, eleM: parseNumber(getChildText(element, 'ele')) };
}

function parseNumber(text: string | null | undefined): number | null {
  const value = text?.trim() ? Number(text) : NaN;
  return Number.isFinite(value) ? value : null;
}

function sumLengthsM(segments: GpxPoint[][]): number {
  let lengthM = 0;
  for (const points of segments) {
    for (let index = 1; index < points.length; index++) {
      lengthM += getDistanceM(points[index - 1]!, points[index]!);
    }
  }
  return lengthM;
}
