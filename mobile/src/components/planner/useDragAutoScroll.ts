import { type RefObject, use, useEffect, useState } from 'react';
import type { View } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

import { getAutoScrollStep } from './autoScrollStep';
import { SheetScrollContext } from './PlanSheetScrollView';

const FRAME_INTERVAL_MS = 16;

type DragValues = Parameters<NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>>[0];

/**
 * Scrolls the sheet while a row of the list in `listRef` is dragged to an edge, and returns the
 * list's props for that. The library does it only in a scroll view of its own.
 */
export function useDragAutoScroll(listRef: RefObject<View | null>, isDragging: boolean) {
  const { scrollRef, contentRef, offset, viewportHeight } = use(SheetScrollContext)!;
  const [dragValues, setDragValues] = useState<DragValues>();

  useEffect(() => {
    if (!isDragging || !dragValues) {
      return undefined;
    }
    const { hoverOffset, activeCellSize, touchTranslate } = dragValues;
    let listTop: number | undefined;
    listRef.current?.measureLayout(contentRef.current!, (_left, top) => (listTop = top));

    const interval = setInterval(() => {
      if (listTop === undefined) {
        return;
      }
      const row = {
        top: listTop + hoverOffset.value - offset.get(),
        height: activeCellSize.get(),
        translation: touchTranslate.get(),
      };
      const stepPx = getAutoScrollStep(row, viewportHeight);
      if (stepPx !== 0) {
        scrollRef.current?.scrollTo({ y: Math.max(offset.get() + stepPx, 0), animated: false });
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [contentRef, dragValues, isDragging, listRef, offset, scrollRef, viewportHeight]);

  return { outerScrollOffset: offset, onAnimValInit: setDragValues };
}
