.tag {
  padding: 3px 10px;
  border-radius: var(--radius-pill);
  font-size: var(--font-size-caption);
  font-weight: 600;
  white-space: nowrap;
}

.neutral {
  background: var(--color-surface-strong);
  color: var(--color-text-secondary);
}

.accent {
  background: var(--color-accent-container);
  color: var(--color-accent);
}

.warning {
  background: var(--color-warning-container);
  color: var(--color-warning);
}

.error {
  background: var(--color-error-container);
  color: var(--color-error);
}
