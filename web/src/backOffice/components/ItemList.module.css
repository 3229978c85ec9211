.list > li + li {
  border-top: 1px solid var(--color-divider);
}

.row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-md);
  margin: 0 calc(-1 * var(--space-sm));
  padding: 10px var(--space-sm);
  border-radius: var(--radius-md);
}

.row:has(a:hover) {
  background: var(--color-surface);
}

.main {
  display: flex;
  flex: 1 1 12.5rem;
  align-items: center;
  gap: var(--space-md);
  min-width: 0;
  color: inherit;
  text-decoration: none;
}

/* The whole row is the link's target, except for its controls. */
a.main::after {
  position: absolute;
  content: '';
  inset: 0;
}

.row :is(label, button) {
  position: relative;
}

.tools {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(18.75rem, 100%), 1fr));
  align-items: center;
  gap: var(--space-md);
}
