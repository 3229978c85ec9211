import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { DOMParser, type Element, Node, onErrorStopParsing } from '@xmldom/xmldom';

import { getDistanceM, type Position } from '../geometry/position';
import { sleep } from '../time/sleep';
import { GpxError } from './gpxError';
import { splitGpx } from './splitGpx';

export const MAX_GPX_BYTES = 10_000_000;
const XML_DECLARATION_BYTES = 200;

export interface GpxTrack {
  name: string | null;
  /** Non-empty, in file order. The gap between two segments is not part of the track. */
  segments: Position[][];
  lengthM: number;
}

/** All tracks, or all routes, of a file. */
type Paths = Pick<GpxTrack, 'name' | 'segments'>;

/** Lets a caller refuse a file by its size, before reading it. */
export function checkGpxSize(sizeBytes: number): void {
  if (sizeBytes > MAX_GPX_BYTES) {
    throw new GpxError('too_large', `sizeBytes=${sizeBytes} exceeds the limit ${MAX_GPX_BYTES}`);
  }
}

/**
 * Reads the tracks of a GPX 1.0 or 1.1 file, or its routes if it has no track point.
 * A large file is read in parts, between which the event loop runs and `onProgress` receives
 * the fraction that has been read.
 */
export async function parseGpx(
  bytes: Uint8Array,
  onProgress?: (fraction: number) => void,
): Promise<GpxTrack> {
  checkGpxSize(bytes.length);
  const text = decodeXml(bytes);
  checkIsGpx(text);
  const tracks: Paths = { name: null, segments: [] };
  const routes: Paths = { name: null, segments: [] };
  let documentName: string | null = null;
  let hasWaypoints = false;

  for (const { xml, startIndex, firstPointName } of splitGpx(text)) {
    if (startIndex > 0) {
      onProgress?.(startIndex / text.length);
      await sleep(0);
    }
    const root = parseRootElement(xml);
    const [trackElements, routeElements] = [getChildren(root, 'trk'), getChildren(root, 'rte')];
    const segmentElements = trackElements.flatMap(track => getChildren(track, 'trkseg'));
    appendSegments(tracks, readSegments(segmentElements, 'trkpt'), firstPointName === 'trkpt');
    appendSegments(routes, readSegments(routeElements, 'rtept'), firstPointName === 'rtept');
    // GPX 1.0 has the name on the root element, GPX 1.1 in metadata.
    documentName ??= findName([...getChildren(root, 'metadata'), root]);
    tracks.name ??= findName(trackElements);
    routes.name ??= findName(routeElements);
    hasWaypoints ||= getChildren(root, 'wpt').length > 0;
  }

  const paths = [tracks, routes].find(({ segments }) => segments.some(hasPoints));
  if (!paths) {
    const code = hasWaypoints ? 'waypoints_only' : 'no_track';
    throw new GpxError(code, 'The file has no trkpt and no rtept element');
  }
  const segments = paths.segments.filter(hasPoints);
  return { name: documentName ?? paths.name, segments, lengthM: sumLengthsM(segments) };
}

function hasPoints(segment: Position[]): boolean {
  return segment.length > 0;
}

/** With `isContinuation`, the first of `segments` extends the last segment of `paths`. */
function appendSegments(paths: Paths, segments: Position[][], isContinuation: boolean): void {
  if (isContinuation) {
    paths.segments.at(-1)?.push(...(segments.shift() ?? []));
  }
  paths.segments.push(...segments);
}

function findName(elements: Element[]): string | null {
  return elements.map(element => getChildText(element, 'name')).find(Boolean) ?? null;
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

function checkIsGpx(text: string): void {
  if (text === '') {
    throw new GpxError('empty', 'The file is empty');
  }
  if (!text.startsWith('<')) {
    throw new GpxError('not_xml', 'The file does not start with an XML element');
  }
  // `splitGpx` cannot divide another format, such as TCX, whose whole DOM could exhaust the memory.
  if (!/<([\w.-]+:)?gpx\b/.test(text)) {
    throw new GpxError('not_gpx', 'The file has no gpx element');
  }
}

function parseRootElement(text: string): Element {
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

function readSegments(parents: Element[], pointName: string): Position[][] {
  return parents.map(parent => getChildren(parent, pointName).map(readPoint));
}

function readPoint(element: Element): Position {
  const [latText, lonText] = [element.getAttribute('lat'), element.getAttribute('lon')];
  const [lat, lon] = [parseNumber(latText), parseNumber(lonText)];
  if (lat === null || lon === null || Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new GpxError('invalid_point', `lat=${latText}, lon=${lonText} is not a position`);
  }
  return { lat, lon };
}

function parseNumber(text: string | null): number | null {
  const value = text?.trim() ? Number(text) : NaN;
  return Number.isFinite(value) ? value : null;
}

function sumLengthsM(segments: Position[][]): number {
  let lengthM = 0;
  for (const points of segments) {
    for (let index = 1; index < points.length; index++) {
      lengthM += getDistanceM(points[index - 1]!, points[index]!);
    }
  }
  return lengthM;
}
