.popover {
  right: var(--trigger-right);
  left: auto;
  min-width: 220px;
  max-width: calc(100vw - 2 * var(--space-sm));
  margin: 0;
  padding: 6px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
  background: var(--color-raised);
  box-shadow: var(--shadow-overlay);
  color: var(--color-text);
}

@media (width < 43em) {
  .popover {
    right: var(--space-sm);
  }
}

.item {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  min-height: var(--touch-size);
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-md);
  font-size: 0.9375rem;
  font-weight: 500;
  text-align: left;
  outline-offset: -2px;
}

.item span {
  flex: 1;
}

.item small {
  display: block;
  color: var(--color-text-secondary);
  font-size: var(--font-size-caption);
  font-weight: 400;
}

.item:hover:enabled {
  background: var(--color-surface-strong);
}

.item[aria-pressed='true'] {
  color: var(--color-accent);
}

.item:disabled {
  opacity: 0.45;
}
