/* The margins hold the axis labels. */
.chart {
  position: relative;
  margin: var(--space-sm) 0 1.25rem 2.875rem;
}

.slider {
  position: absolute;
  inset: 0;
  cursor: crosshair;
  touch-action: pan-y;
}

.plot {
  display: block;
  overflow: visible;
  fill: var(--color-text-secondary);
  font-size: var(--font-size-caption);
}

.grid {
  stroke: var(--color-divider);
}

.area {
  fill: var(--color-accent-container);
}

.line {
  fill: none;
  stroke: var(--color-accent);
  stroke-linejoin: round;
  stroke-width: 2;
}

.cursor {
  position: absolute;
  inset-block: 0;
  width: 1px;
  background: var(--color-text);
  pointer-events: none;
}

.dot {
  position: absolute;
  width: 12px;
  height: 12px;
  border: 2px solid var(--color-background);
  border-radius: 50%;
  background: var(--color-accent);
  translate: -50% -50%;
}

.labelBefore,
.labelAfter {
  position: absolute;
  top: -8px;
  padding: 2px 10px;
  border-radius: var(--radius-pill);
  background: var(--color-text);
  color: var(--color-background);
  font-size: var(--font-size-caption);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  white-space: nowrap;
}

.labelBefore {
  right: 10px;
}

.labelAfter {
  left: 10px;
}
