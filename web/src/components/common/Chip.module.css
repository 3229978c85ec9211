.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-pill);
  background: var(--color-raised);
  font-size: var(--font-size-label);
  font-weight: 600;
  white-space: nowrap;
}

.chip:hover {
  border-color: var(--color-control-outline);
}

.chip[aria-pressed='true'] {
  border-color: var(--color-accent);
  background: var(--color-accent);
  color: var(--color-on-accent);
}

@media (pointer: coarse) {
  .chip {
    min-height: var(--touch-size);
  }
}
