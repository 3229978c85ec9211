:root {
  --section-tabs-height: max(49px, 2.5rem);
}

.tabs {
  display: flex;
  flex: none;
  align-items: stretch;
  gap: var(--space-xs);
  height: var(--section-tabs-height);
  padding: 0 var(--space-lg);
  overflow-x: auto;
  border-bottom: 1px solid var(--color-divider);
  background: var(--color-surface);
  white-space: nowrap;
}

.name {
  align-self: center;
  padding: 0 var(--space-lg) 0 var(--space-sm);
  font-family: var(--font-display);
}

.tab {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: 0 var(--space-md);
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
  font-weight: 600;
  text-decoration: none;
  outline-offset: -2px;
}

.tab:hover {
  color: var(--color-text);
}

.tab[aria-current] {
  box-shadow: inset 0 -3px var(--color-accent);
  color: var(--color-accent);
}

.count {
  min-width: 1.25rem;
  padding: 0 6px;
  border-radius: var(--radius-pill);
  background: var(--color-node-badge);
  color: var(--color-on-node-badge);
  font-size: var(--font-size-caption);
  line-height: 1.25rem;
  text-align: center;
}

@media (width < 53.75em) {
  .name {
    display: none;
  }
}

/* All tabs fit once only the current one shows its label. */
@media (width < 43em) {
  .tabs {
    justify-content: space-between;
    gap: 0;
    padding: 0 var(--space-xs);
  }

  .tab:not([aria-current]) .label {
    position: absolute;
    width: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }
}
