import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from './typography';

/** Whether the system font scale is so high that a layout should give its text more room. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}

/** The `numberOfLines` that shows about as much text as `lineCount` lines do at normal size. */
export function useLineLimit(lineCount: number): number {
  return useIsLargeText() ? 2 * lineCount : lineCount;
}
