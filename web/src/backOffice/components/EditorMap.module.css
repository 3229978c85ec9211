.search {
  position: absolute;
  z-index: 2;
  top: var(--space-lg);
  left: var(--space-lg);
  width: min(320px, calc(100% - 88px));
}

.results {
  max-height: 30dvh;
  margin-top: var(--space-xs);
  padding: var(--space-sm);
  overflow-y: auto;
  border-radius: var(--radius-lg);
  background: var(--color-raised);
  box-shadow: var(--shadow-overlay);
}

.placement {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: end;
  justify-content: center;
  padding-bottom: 36px;
  pointer-events: none;
}

.placement button {
  box-shadow: var(--shadow-raised);
  pointer-events: auto;
}

.crosshair {
  position: absolute;
  inset: 0;
  margin: auto;
  opacity: 0.4;
}
