/** The collapsed sheet leaves at least this much of the map between itself and the top bar. */
const MIN_MAP_HEIGHT = 150;
/** The strip of map above the expanded sheet, as a share of the screen. */
const EXPANDED_MAP_FRACTION = 0.19;

export interface SheetLayout {
  screenHeight: number;
  safeAreaTop: number;
  topBarHeight: number;
  /** The handle, and the action row where there is one. */
  fixedHeight: number;
  headlineHeight: number;
  controlsHeight: number;
  contentHeight: number;
}

export function getSheetHeights(layout: SheetLayout): { collapsed: number; expanded: number } {
  const { screenHeight, safeAreaTop, topBarHeight, fixedHeight } = layout;
  const availableHeight = screenHeight - safeAreaTop;
  const maxExpanded = availableHeight * (1 - EXPANDED_MAP_FRACTION);
  const withHeadline = fixedHeight + layout.headlineHeight;
  const withControls = withHeadline + layout.controlsHeight;
  const hasRoom = withControls <= availableHeight - topBarHeight - MIN_MAP_HEIGHT;
  const collapsed = Math.round(hasRoom ? withControls : Math.min(withHeadline, screenHeight * 0.6));
  const expanded = Math.round(Math.min(fixedHeight + layout.contentHeight, maxExpanded));
  // The sheet needs two distinct snap points.
  return { collapsed, expanded: Math.max(expanded, collapsed + 1) };
}
