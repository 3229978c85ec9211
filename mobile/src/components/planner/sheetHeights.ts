/** The collapsed sheet leaves this much of the map between itself and the top bar, if it can. */
const MIN_MAP_HEIGHT = 150;
const MIN_MAP_FRACTION = 0.3;
const MAX_COLLAPSED_FRACTION = 0.62;
const MAX_EXPANDED_FRACTION = 0.81;

export interface SheetLayout {
  /** The screen's height below the status bar. */
  availableHeight: number;
  topBarHeight: number;
  /** The handle, the headline and the action row. */
  requiredHeight: number;
  /** The blocks beneath the headline, in their order. */
  optionalHeights: number[];
  fullHeight: number;
}

export function getSheetHeights(layout: SheetLayout): { collapsed: number; expanded: number } {
  const { availableHeight, topBarHeight, requiredHeight, optionalHeights, fullHeight } = layout;
  const mapHeight = Math.max(MIN_MAP_HEIGHT, availableHeight * MIN_MAP_FRACTION);
  let collapsed = Math.min(requiredHeight, availableHeight * MAX_COLLAPSED_FRACTION);
  for (const height of optionalHeights) {
    if (collapsed + height > availableHeight - topBarHeight - mapHeight) {
      break;
    }
    collapsed += height;
  }
  const expanded = Math.min(fullHeight, availableHeight * MAX_EXPANDED_FRACTION);
  // The sheet needs two distinct snap points.
  return {
    collapsed: Math.round(collapsed),
    expanded: Math.round(Math.max(expanded, collapsed + 1)),
  };
}
