.card {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-xl) 0;
  overflow-wrap: anywhere;
}

li:first-child > .card {
  padding-top: 0;
}

.card h2 a:not(:hover) {
  color: inherit;
  text-decoration: none;
}

.quote {
  margin: 0;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  white-space: pre-line;
}

.reason {
  color: var(--color-error);
  font-size: var(--font-size-label);
  font-weight: 600;
}
