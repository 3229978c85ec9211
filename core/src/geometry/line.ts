import {
  type Coordinates,
  getDistanceM,
  type Position,
  toCoordinate,
  toPosition,
} from './position';

/** A line with the distance from its start to each of its positions. */
export interface MeasuredLine {
  positions: Position[];
  distancesM: number[];
  lengthM: number;
}

/** A range of distances along a line. */
export interface Stretch {
  startM: number;
  endM: number;
}

export function measureLine(coordinates: Coordinates): MeasuredLine {
  const positions = coordinates.map(toPosition);
  let lengthM = 0;
  const distancesM = positions.map((position, index) => {
    lengthM += getDistanceM(positions[index - 1] ?? position, position);
    return lengthM;
  });
  return { positions, distancesM, lengthM };
}

/** The index of the segment that contains `distM`, clamped to the line. */
export function findSegmentIndex({ distancesM }: MeasuredLine, distM: number): number {
  let low = 0;
  let high = distancesM.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (distancesM[middle]! <= distM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** The position `distM` along a line of at least 2 positions, clamped to its ends. */
export function getPositionAt(line: MeasuredLine, distM: number): Position {
  const index = findSegmentIndex(line, distM);
  const [from, to] = [line.positions[index]!, line.positions[index + 1]!];
  const [fromM, toM] = [line.distancesM[index]!, line.distancesM[index + 1]!];
  const fraction = toM > fromM ? Math.min(Math.max((distM - fromM) / (toM - fromM), 0), 1) : 0;
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** The coordinates from `startM` to `endM`, clamped to the line. They number at least 2. */
export function sliceLine(line: MeasuredLine, startM: number, endM: number): Coordinates {
  const innerPositions = line.positions.slice(
    findSegmentIndex(line, startM) + 1,
    findSegmentIndex(line, endM) + 1,
  );
  const positions = [getPositionAt(line, startM), ...innerPositions, getPositionAt(line, endM)];
  return positions.map(toCoordinate);
}
