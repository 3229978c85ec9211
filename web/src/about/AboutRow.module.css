.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  margin: calc(-1 * var(--space-sm));
  padding: var(--space-sm);
  border-radius: var(--radius-md);
  color: var(--color-text-secondary);
  text-decoration: none;
}

a.row:hover {
  background: var(--color-surface-strong);
}

.icon {
  display: flex;
  padding: 10px;
  border-radius: var(--radius-md);
  background: var(--color-accent-container);
  color: var(--color-accent);
}

.texts {
  flex: 1;
  min-width: 0;
  color: var(--color-text);
  overflow-wrap: anywhere;
}
