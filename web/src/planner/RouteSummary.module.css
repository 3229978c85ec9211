.status {
  display: grid;
  gap: var(--space-md);
}

/* The figures stay in view at the sidebar's edge, however long the list of waypoints is. */
@media (width >= 43em) and (height >= 37.5em) {
  .status {
    position: sticky;
    z-index: 2;
    inset-block: calc(-1 * var(--sidebar-padding));
    margin: 0 calc(-1 * var(--sidebar-padding));
    padding: var(--space-sm) var(--sidebar-padding);
    border-block: 1px solid var(--color-divider);
    background: var(--color-background);
  }
}
