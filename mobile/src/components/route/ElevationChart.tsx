import { useFormatters } from '@spokeway/core/format/useFormatters';
import {
  type ElevationProfile,
  getChartGeometry,
  getElevationRange,
} from '@spokeway/core/route/elevationChart';
import { useChartCursor } from '@spokeway/core/route/useChartCursor';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Notice } from '../common/Notice';
import { ElevationCursor } from './ElevationCursor';
import { AXIS_HEIGHT, AXIS_WIDTH, ElevationPlot } from './ElevationPlot';

const SCRUB_ACTIVATION_PX = 4;
/** A vertical move beyond this belongs to the enclosing sheet or scroll view. */
const SCRUB_FAILURE_PX = 8;
const ACCESSIBILITY_STEP_COUNT = 10;

interface ElevationChartProps {
  elevation: ElevationProfile;
  plotHeight?: number;
  /** Receives the distance under the cursor, or null. Keep it referentially stable. */
  onScrub?(distM: number | null): void;
}

export function ElevationChart({ elevation, plotHeight = 52, onScrub }: ElevationChartProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);

  if (elevation.length === 0) {
    return <Notice tone="info" icon="terrain" message={t('route.noElevation')} />;
  }
  return (
    <View
      testID="elevation-chart"
      style={{ height: plotHeight + AXIS_HEIGHT }}
      onLayout={event => setWidth(event.nativeEvent.layout.width - AXIS_WIDTH)}
    >
      {width > 0 && <ScrubbablePlot {...{ elevation, width, plotHeight, onScrub }} />}
    </View>
  );
}

function ScrubbablePlot(props: ElevationChartProps & { width: number; plotHeight: number }) {
  const { elevation, width, plotHeight: height, onScrub } = props;
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useFormatters();
  const chart = useMemo(
    () => getChartGeometry(elevation, { width, height }),
    [elevation, width, height],
  );
  const { lowM, highM } = useMemo(() => getElevationRange(elevation), [elevation]);
  const { cursor, moveCursor } = useChartCursor(elevation, chart, onScrub);
  const gesture = useMemo(() => createScrubGesture(moveCursor), [moveCursor]);
  const cursorText = cursor && `${formatDistance(cursor.distM)} · ${formatElevation(cursor.eleM)}`;

  function stepCursor(direction: number) {
    moveCursor((cursor?.x ?? 0) + (direction * width) / ACCESSIBILITY_STEP_COUNT);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('route.elevationChart', {
          low: formatElevation(lowM),
          high: formatElevation(highM),
        })}
        aria-valuetext={cursorText ?? undefined}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={event =>
          stepCursor(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={StyleSheet.absoluteFill}
      >
        <ElevationPlot chart={chart} />
        {cursor && cursorText && <ElevationCursor chart={chart} point={cursor} text={cursorText} />}
      </View>
    </GestureDetector>
  );
}

/** A drag shows the cursor until it ends. A tap leaves the cursor in place. */
function createScrubGesture(moveCursor: (x: number | null) => void) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_ACTIVATION_PX, SCRUB_ACTIVATION_PX])
    .failOffsetY([-SCRUB_FAILURE_PX, SCRUB_FAILURE_PX])
    .onUpdate(event => moveCursor(event.x - AXIS_WIDTH))
    .onEnd(() => moveCursor(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCRUB_FAILURE_PX)
    .onStart(event => moveCursor(event.x - AXIS_WIDTH));
  return Gesture.Race(drag, tap);
}
