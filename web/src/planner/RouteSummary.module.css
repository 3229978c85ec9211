.status {
  display: grid;
  gap: var(--space-md);
}

/* The figures stay in view at the sidebar's edge, however long the list of waypoints is. */
@media (width >= 56.25em) and (height >= 37.5em) {
  .status {
    position: sticky;
    z-index: 2;
    inset-block: calc(-1 * var(--sidebar-padding));
    margin: calc(-1 * var(--space-md)) calc(-1 * var(--sidebar-padding));
    padding: var(--space-md) var(--sidebar-padding);
    background: var(--color-background);
  }
}
