import type { Position } from '../../geometry/position';

const WORLD_SIZE_AT_ZOOM_0_PX = 512;

export interface ThinningRule {
  cellSizePx: number;
  firstZoom: number;
  /** From this zoom on every position is visible. */
  lastZoom: number;
}

/**
 * The lowest zoom at which each position is visible. Each cell of a screen-space grid shows its
 * first position only, so pass the most important ones first.
 */
export function getMinZooms(positions: Position[], rule: ThinningRule): number[] {
  const occupiedCellsByZoom: Set<number>[] = [];
  return positions.map(({ lat, lon }) => {
    const x = lon / 360 + 0.5;
    const y = 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
    let minZoom = rule.lastZoom;
    // Grids nest, so the cells of all lower zooms are occupied once one is.
    for (let zoom = rule.lastZoom - 1; zoom >= rule.firstZoom; zoom--) {
      const columnCount = (WORLD_SIZE_AT_ZOOM_0_PX * 2 ** zoom) / rule.cellSizePx;
      const cell =
        Math.floor(y * columnCount) * Math.ceil(columnCount) + Math.floor(x * columnCount);
      const occupiedCells = (occupiedCellsByZoom[zoom] ??= new Set());
      if (occupiedCells.has(cell)) {
        break;
      }
      occupiedCells.add(cell);
      minZoom = zoom;
    }
    return minZoom;
  });
}
