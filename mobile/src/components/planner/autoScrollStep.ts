/** A dragged row scrolls the sheet from this distance to the edge of the viewport. */
export const EDGE_DISTANCE_PX = 48;
export const MAX_STEP_PX = 10;

interface DraggedRow {
  /** From the top of the viewport. */
  top: number;
  height: number;
  /** The finger's move since the drag began. Downwards is positive. */
  translation: number;
}

/**
 * The pixels to scroll in one frame: more the nearer the row is to the edge that it moves towards.
 * A row that is merely picked up at an edge does not scroll.
 */
export function getAutoScrollStep(row: DraggedRow, viewportHeight: number): number {
  const edgeDistance = row.translation < 0 ? row.top : viewportHeight - row.top - row.height;
  const fraction = Math.min(1 - edgeDistance / EDGE_DISTANCE_PX, 1);
  return fraction > 0 ? Math.sign(row.translation) * fraction * MAX_STEP_PX : 0;
}
