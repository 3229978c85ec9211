.group legend {
  padding: 0 0 var(--space-xs);
  font-size: var(--font-size-label);
  font-weight: 600;
}

.group [role='alert'] {
  color: var(--color-error);
  font-size: var(--font-size-label);
}

.star {
  position: relative;
  display: inline-grid;
  place-items: center;
  width: var(--touch-size);
  height: var(--touch-size);
  border-radius: 50%;
}

.star input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  outline-offset: -2px;
  appearance: none;
  cursor: pointer;
}

.option {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--touch-size);
  padding: 0 var(--space-sm);
  border-radius: var(--radius-md);
  cursor: pointer;
}

.option input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--color-accent);
}

.star:hover,
.option:hover {
  background: var(--color-surface-strong);
}
