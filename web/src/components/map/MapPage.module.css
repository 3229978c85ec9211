.page {
  display: flex;
  flex: 1;
}

.column {
  --gutter: clamp(var(--space-lg), 2.2vw, var(--space-xxl));

  display: flex;
  flex: none;
  flex-direction: column;
  width: clamp(min(27.5rem, 52vw), 36vw, 42.5rem);
  border-right: 1px solid var(--color-divider);
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-xl);
  padding: 20px var(--gutter) var(--space-xxl);
}

.actions {
  position: sticky;
  bottom: 0;
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--gutter);
  border-top: 1px solid var(--color-divider);
  background: var(--color-background);
}

/* Keeps a focused control from scrolling to beneath the pinned buttons. */
.content :is(a, button) {
  scroll-margin-bottom: 96px;
}

.side {
  position: sticky;
  top: var(--header-height);
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  height: calc(100dvh - var(--header-height));
}

.map {
  position: relative;
  display: flex;
  flex: 1;
  background: var(--color-surface);
  isolation: isolate;
}

.map:has(canvas:focus-visible)::after {
  position: absolute;
  inset: 0;
  border: 3px solid var(--color-accent);
  content: '';
  pointer-events: none;
}

.chart {
  padding: var(--space-md) var(--space-xl) var(--space-md) var(--space-lg);
  border-top: 1px solid var(--color-divider);
}

@media (width < 43em) {
  .page {
    flex-direction: column-reverse;
  }

  .column {
    /* Beneath the map, the icon of an `EmptyState` would push its text out of the window. */
    --state-icon-display: none;

    flex: 1;
    width: auto;
    border: 0;
  }

  .side {
    position: static;
    flex: none;
    height: auto;
  }

  .map {
    flex: none;
    min-height: max(260px, 36svh);
  }

  .chart {
    padding-bottom: 0;
  }
}
