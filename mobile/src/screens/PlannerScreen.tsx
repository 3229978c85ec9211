import { useGetRegionQuery } from '@spokeway/core/api/generated';
import type { MapSize } from '@spokeway/core/map/camera';
import { getContentBox, getOverviewBox } from '@spokeway/core/planner/planCamera';
import { usePlannerMapContent } from '@spokeway/core/planner/usePlannerMapContent';
import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ErrorState } from '../components/common/ErrorState';
import { Planner } from '../components/planner/Planner';
import { PlannerSkeleton } from '../components/planner/PlannerSkeleton';

export function PlannerScreen() {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<MapSize>({ width, height });
  const { data: region, error, isFetching, refetch } = useGetRegionQuery();
  const { content } = usePlannerMapContent();
  // A stored plan opens without the server.
  const [storedPlanBox] = useState(() => getContentBox(content));
  const initialBounds = storedPlanBox ?? (region && getOverviewBox(region.boundingBox));

  function measureScreen({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen behind another one can report an empty layout.
    if (layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={styles.screen} onLayout={measureScreen}>
      {initialBounds ? (
        <Planner size={size} initialBounds={initialBounds} />
      ) : error ? (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      ) : (
        <PlannerSkeleton />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
