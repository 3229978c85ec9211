import { getPositionAt, measureLine } from '../geometry/line';
import {
  type BoundingBox,
  getBoundingBox,
  getDistanceM,
  isInsideBox,
  METERS_PER_DEGREE,
  type Position,
  toCoordinate,
} from '../geometry/position';
import { isInsideGap } from '../gpx/trackLine';
import type { PackArea } from './deviceServices';
import type { StoredRide } from './download';

/** The map reaches at least this far to each side of the line. */
export const CORRIDOR_MARGIN_M = 750;
const SAMPLE_STEP_M = 250;
const MAX_RECTANGLE_DIAGONAL_M = 6000;
// The server renders zoom 6 to 14. A few low-zoom tiles cover a whole tour.
const OVERVIEW_ZOOMS = { minZoom: 6, maxZoom: 11 };
const DETAIL_ZOOMS = { minZoom: 12, maxZoom: 14 };

/** One overview and several detailed rectangles along the ride. Empty outside `regionBox`. */
export function getCorridorAreas(ride: StoredRide, regionBox: BoundingBox): PackArea[] {
  const samples = sampleRide(ride).filter(position => isInsideBox(position, regionBox));
  if (samples.length === 0) {
    return [];
  }
  const boxes = groupSamples(samples);
  return [
    { box: addMargin(getBoundingBox(samples.map(toCoordinate))), ...OVERVIEW_ZOOMS },
    ...boxes.map(box => ({ box: addMargin(box), ...DETAIL_ZOOMS })),
  ];
}

function sampleRide({ route, gaps = [] }: StoredRide): Position[] {
  const line = measureLine(route.geometry.coordinates);
  const sampleCount = Math.ceil(line.lengthM / SAMPLE_STEP_M) + 1;
  const steps = Array.from({ length: sampleCount }, (_, index) => index * SAMPLE_STEP_M);
  // The ends of the gaps keep a segment that is shorter than one step.
  return [...steps, ...gaps.flatMap(({ startM, endM }) => [startM, endM])]
    .filter(distM => !isInsideGap(distM, gaps))
    .sort((first, second) => first - second)
    .map(distM => getPositionAt(line, distM));
}

/** Grows one box along the samples, and starts the next when it would become too large. */
function groupSamples(samples: Position[]): BoundingBox[] {
  const boxes: BoundingBox[] = [];
  for (const sample of samples) {
    if (boxes.some(box => isInsideBox(sample, box))) {
      continue;
    }
    const grownBox = boxes.length > 0 ? extendBox(boxes.at(-1)!, sample) : null;
    if (grownBox && getDiagonalM(grownBox) <= MAX_RECTANGLE_DIAGONAL_M) {
      boxes[boxes.length - 1] = grownBox;
    } else {
      boxes.push(getBoundingBox([toCoordinate(sample)]));
    }
  }
  return boxes;
}

function extendBox({ west, south, east, north }: BoundingBox, position: Position): BoundingBox {
  return getBoundingBox([[west, south], [east, north], toCoordinate(position)]);
}

function getDiagonalM({ west, south, east, north }: BoundingBox): number {
  return getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
}

function addMargin({ west, south, east, north }: BoundingBox): BoundingBox {
  // Between two samples the line can be half a step away from both.
  const latMargin = (CORRIDOR_MARGIN_M + SAMPLE_STEP_M / 2) / METERS_PER_DEGREE;
  const lonMargin = latMargin / Math.cos((north * Math.PI) / 180);
  return {
    west: west - lonMargin,
    south: south - latMargin,
    east: east + lonMargin,
    north: north + latMargin,
  };
}
