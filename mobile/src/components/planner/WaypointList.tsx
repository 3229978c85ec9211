import { MAX_WAYPOINT_COUNT } from '@spokeway/core/planner/plan';
import { removeWaypoint, reorderWaypoint } from '@spokeway/core/planner/plannerSlice';
import { useWaypointItems } from '@spokeway/core/planner/useWaypointItems';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { useDragAutoScroll } from './useDragAutoScroll';
import { DRAG_HANDLE_WIDTH, WaypointRow } from './WaypointRow';

/** Below the sheet's own threshold, so that a drag on a handle moves the row and not the sheet. */
const DRAG_ACTIVATION_PX = 2;
const DRAG_AREA = { left: 0, width: DRAG_HANDLE_WIDTH };

export function WaypointList({ onPressWaypoint }: { onPressWaypoint(index: number): void }) {
  const dispatch = useAppDispatch();
  const items = useWaypointItems();
  const listRef = useRef<View>(null);
  const [isDragging, setIsDragging] = useState(false);
  const autoScrollProps = useDragAutoScroll(listRef, isDragging);

  return (
    <View ref={listRef} collapsable={false}>
      <DraggableFlatList
        {...autoScrollProps}
        data={items}
        keyExtractor={item => item.key}
        scrollEnabled={false}
        initialNumToRender={MAX_WAYPOINT_COUNT}
        activationDistance={DRAG_ACTIVATION_PX}
        dragHitSlop={DRAG_AREA}
        onDragBegin={() => setIsDragging(true)}
        onRelease={() => setIsDragging(false)}
        onDragEnd={({ from, to }) => dispatch(reorderWaypoint({ from, to }))}
        renderItem={({ item, drag, isActive }) => (
          <WaypointRow
            item={item}
            isDragged={isActive}
            onDragStart={drag}
            onPress={() => onPressWaypoint(item.index)}
            onRemove={() => dispatch(removeWaypoint(item.index))}
          />
        )}
      />
    </View>
  );
}
