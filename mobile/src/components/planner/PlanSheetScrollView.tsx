import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type RefObject,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

export interface SheetScroll {
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
  offset: SharedValue<number>;
  viewportHeight: number;
}

/** Lets the waypoint list scroll the sheet during a drag. */
export const SheetScrollContext = createContext<SheetScroll | null>(null);

interface PlanSheetScrollViewProps extends PropsWithChildren {
  /** A sheet that collapses returns to its top. */
  isExpanded: boolean;
  onContentHeightChange(height: number): void;
}

export function PlanSheetScrollView(props: PlanSheetScrollViewProps) {
  const { isExpanded, onContentHeightChange, children } = props;
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const offset = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const sheetScroll = useMemo(
    () => ({ scrollRef, contentRef, offset, viewportHeight }),
    [offset, viewportHeight],
  );

  useEffect(() => {
    if (!isExpanded) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isExpanded]);

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      onContentSizeChange={(_, height) => onContentHeightChange(height)}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={event => offset.set(event.nativeEvent.contentOffset.y)}
    >
      <View ref={contentRef} collapsable={false}>
        <SheetScrollContext value={sheetScroll}>{children}</SheetScrollContext>
      </View>
    </BottomSheetScrollView>
  );
}
