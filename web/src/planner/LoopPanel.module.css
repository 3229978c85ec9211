.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
}

.header h2 {
  outline: none;
}

.distance {
  min-width: 80px;
  font-size: var(--font-size-heading);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  text-align: center;
}

.options {
  display: flex;
  gap: var(--space-sm);
}

.options button {
  display: grid;
  flex: 1;
  align-content: center;
  min-height: 84px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
}

.options button:hover {
  border-color: var(--color-control-outline);
}

.options button[aria-pressed='true'] {
  border: 2px solid var(--color-accent);
  background: var(--color-accent-container);
}
