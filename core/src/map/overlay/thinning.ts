import type { Position } from '../../geometry/position';

const WORLD_SIZE_AT_ZOOM_0_PX = 512;
/** Exceeds the number of grid columns at any zoom. */
const ROW_STRIDE = 2 ** 24;
const NEIGHBOR_OFFSETS = [0, -ROW_STRIDE, ROW_STRIDE].flatMap(row => [row, row - 1, row + 1]);

export interface ThinningRule {
  spacingPx: number;
  firstZoom: number;
  /** From this zoom on every position is visible. */
  lastZoom: number;
}

/** Points by cell, in units of the spacing, so that a conflict lies in a neighboring cell. */
type Grid = Map<number, [x: number, y: number][]>;

/**
 * The lowest zoom at which each position keeps `spacingPx` from the visible positions before it.
 * Pass the most important ones first.
 */
export function getMinZooms(positions: Position[], rule: ThinningRule): number[] {
  const gridsByZoom: Grid[] = [];
  return positions.map(({ lat, lon }) => {
    const x = lon / 360 + 0.5;
    const y = 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
    for (let zoom = rule.lastZoom - 1; zoom >= rule.firstZoom; zoom--) {
      const scale = (WORLD_SIZE_AT_ZOOM_0_PX * 2 ** zoom) / rule.spacingPx;
      if (!tryAddPoint((gridsByZoom[zoom] ??= new Map()), x * scale, y * scale)) {
        return zoom + 1;
      }
    }
    return rule.firstZoom;
  });
}

function tryAddPoint(grid: Grid, x: number, y: number): boolean {
  const cell = Math.floor(y) * ROW_STRIDE + Math.floor(x);
  const hasConflict = NEIGHBOR_OFFSETS.some(offset =>
    grid.get(cell + offset)?.some(([otherX, otherY]) => Math.hypot(x - otherX, y - otherY) < 1),
  );
  if (!hasConflict) {
    grid.set(cell, [...(grid.get(cell) ?? []), [x, y]]);
  }
  return !hasConflict;
}
