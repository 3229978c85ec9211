.search {
  position: relative;
}

.results {
  position: absolute;
  z-index: 4;
  inset: calc(100% + 6px) 0 auto;
  padding: 6px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
  background: var(--color-raised);
  box-shadow: var(--shadow-overlay);
}

.search:not(:focus-within) .results {
  display: none;
}

.noMatch {
  padding: var(--space-md);
}
