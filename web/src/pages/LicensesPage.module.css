.entry {
  border-bottom: 1px solid var(--color-divider);
}

.entry summary {
  display: flex;
  align-items: center;
  padding: var(--space-md) var(--space-sm);
  cursor: pointer;
}

.entry summary::-webkit-details-marker {
  display: none;
}

.entry summary:hover {
  background: var(--color-surface);
}

.entry[open] summary svg {
  rotate: 180deg;
}

.entry p {
  margin: var(--space-xs) 0 var(--space-lg);
  padding: var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  font-size: var(--font-size-label);
  overflow-wrap: anywhere;
  white-space: pre-line;
}
