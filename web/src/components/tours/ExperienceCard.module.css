.card {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg) var(--space-lg);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
}

.header {
  display: flex;
  align-items: center;
  margin-right: calc(-1 * var(--space-sm));
}

.author {
  flex: 1;
  overflow-wrap: anywhere;
}
