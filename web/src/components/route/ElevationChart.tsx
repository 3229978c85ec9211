import { mdiTerrain } from '@mdi/js';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import {
  type ChartGeometry,
  type ChartSize,
  type ElevationProfile,
  formatTick,
  getChartGeometry,
  getElevationRange,
} from '@spokeway/core/route/elevationChart';
import { useChartCursor } from '@spokeway/core/route/useChartCursor';
import { type KeyboardEvent, memo, type PointerEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useElementSize } from '../../hooks/useElementSize';
import { Notice } from '../common/Notice';
import styles from './ElevationChart.module.css';

const KEY_STEP_COUNT = 40;
const STEPS_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  Home: -KEY_STEP_COUNT,
  End: KEY_STEP_COUNT,
};

interface ElevationChartProps {
  elevation: ElevationProfile;
  plotHeight?: number;
  /** Receives the distance under the cursor, or null. Keep it referentially stable. */
  onScrub?(distM: number | null): void;
}

export function ElevationChart({ elevation, plotHeight = 84, onScrub }: ElevationChartProps) {
  const { t } = useTranslation();
  const [observePlot, size] = useElementSize();

  if (elevation.length === 0) {
    return (
      <Notice tone="info" icon={mdiTerrain}>
        {t('route.noElevation')}
      </Notice>
    );
  }
  return (
    <div ref={observePlot} className={styles.chart} style={{ height: plotHeight }}>
      {size.width > 0 && <ScrubbablePlot {...{ elevation, size, onScrub }} />}
    </div>
  );
}

function ScrubbablePlot({ elevation, size, onScrub }: ElevationChartProps & { size: ChartSize }) {
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useFormatters();
  const chart = useMemo(() => getChartGeometry(elevation, size), [elevation, size]);
  const { lowM, highM } = useMemo(() => getElevationRange(elevation), [elevation]);
  const { cursor, moveCursor } = useChartCursor(elevation, chart, onScrub);
  const cursorText = cursor && `${formatDistance(cursor.distM)} · ${formatElevation(cursor.eleM)}`;

  function followPointer({ clientX, currentTarget }: PointerEvent) {
    moveCursor(clientX - currentTarget.getBoundingClientRect().left);
  }

  function stepCursor(event: KeyboardEvent) {
    const stepCount = STEPS_BY_KEY[event.key];
    if (stepCount) {
      event.preventDefault();
      // A step must reach the next sample, also on a short route.
      const stepPx = size.width / Math.min(KEY_STEP_COUNT, elevation.length);
      moveCursor((cursor?.x ?? 0) + stepCount * stepPx);
    }
  }

  return (
    <div
      role="slider"
      tabIndex={0}
      aria-label={t('route.elevationChart', {
        low: formatElevation(lowM),
        high: formatElevation(highM),
      })}
      aria-valuemin={0}
      aria-valuemax={chart.lengthM}
      aria-valuenow={cursor?.distM ?? 0}
      aria-valuetext={cursorText ?? undefined}
      className={styles.slider}
      onPointerMove={followPointer}
      onPointerLeave={() => moveCursor(null)}
      onBlur={() => moveCursor(null)}
      onKeyDown={stepCursor}
    >
      <Plot chart={chart} />
      {cursor && (
        <div className={styles.cursor} style={{ left: cursor.x }}>
          <span className={styles.dot} style={{ top: cursor.y }} />
          <span className={cursor.x > size.width / 2 ? styles.labelBefore : styles.labelAfter}>
            {cursorText}
          </span>
        </div>
      )}
    </div>
  );
}

/** Memoized, so that moving the cursor does not redraw the profile. */
const Plot = memo(function Plot({ chart }: { chart: ChartGeometry }) {
  const formatters = useFormatters();
  const { width, height } = chart;

  return (
    <svg aria-hidden width={width} height={height} className={styles.plot}>
      <path d={`M0 0H${width}M0 ${height}H${width}`} className={styles.grid} />
      <path d={chart.areaPath} className={styles.area} />
      <path d={chart.linePath} className={styles.line} />
      <text x={-8} y={4} textAnchor="end">
        {formatters.formatElevation(chart.maxElevationM)}
      </text>
      <text x={-8} y={height + 2} textAnchor="end">
        {formatters.formatElevation(chart.minElevationM)}
      </text>
      {chart.ticks.map(({ distM, x }) => (
        <text key={distM} x={x} y={height} dy="1.4em" textAnchor="middle">
          {formatTick(formatters, distM)}
        </text>
      ))}
    </svg>
  );
});
