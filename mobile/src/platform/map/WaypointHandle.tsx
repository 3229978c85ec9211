import { PointAnnotation } from '@rnmapbox/maps';
import { MIN_TOUCH_SIZE } from '@spokeway/core/design/dimensions';
import { type Position, toCoordinate, toPosition } from '@spokeway/core/geometry/position';
import type { MapViewProps } from '@spokeway/core/map/mapViewProps';
import type { OverlayStore } from '@spokeway/core/map/overlay/overlayStore';
import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

interface WaypointHandleProps extends Pick<MapViewProps, 'onPress' | 'onWaypointMove'> {
  index: number;
  position: Position;
  store: OverlayStore;
}

/** An invisible annotation over a waypoint's marker, because style layers cannot be dragged. */
export function WaypointHandle(props: WaypointHandleProps) {
  const { index, position, store, onPress, onWaypointMove } = props;
  // A native annotation stays selected, and stays where it was dropped even if the planner
  // rejects the move. Remounting it resets both.
  const [mountCount, remount] = useReducer((count: number) => count + 1, 0);

  return (
    <PointAnnotation
      key={String(mountCount)}
      id={`waypoint-${index}-${mountCount}`}
      coordinate={toCoordinate(position)}
      draggable
      onSelected={() => {
        onPress?.(position, { kind: 'waypoint', index });
        remount();
      }}
      onDrag={({ geometry }) => {
        const draggedWaypoint = { index, position: toPosition(geometry.coordinates) };
        store.updateLiveContent({ draggedWaypoint });
      }}
      onDragEnd={({ geometry }) => {
        onWaypointMove?.(index, toPosition(geometry.coordinates));
        store.updateLiveContent({ draggedWaypoint: null });
        remount();
      }}
    >
      <View collapsable={false} style={styles.handle} />
    </PointAnnotation>
  );
}

const styles = StyleSheet.create({ handle: { height: MIN_TOUCH_SIZE, width: MIN_TOUCH_SIZE } });
