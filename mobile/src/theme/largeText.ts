import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from './typography';

/** Text over a map grows less, or its sheets and cards would cover the map. */
export const MAX_MAP_FONT_SCALE = 1.5;

/** Lowers the font scale limit of each `Text` inside. */
export const FontScaleLimitContext = createContext(Infinity);

/** Whether the system font scale is so high that a layout should give its text more room. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}

/** The `numberOfLines` that shows about as much text as `lineCount` lines do at normal size. */
export function useLineLimit(lineCount: number): number {
  return useIsLargeText() ? 2 * lineCount : lineCount;
}
