.planner {
  display: flex;
  height: var(--planner-height, calc(100dvh - var(--header-height)));
}

.sidebar {
  --sidebar-padding: 20px;

  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  width: clamp(min(25rem, 52vw), 22vw, 30rem);
  border-right: 1px solid var(--color-divider);
}

.content {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--sidebar-padding);
  overflow-y: auto;
  /* Keeps a focused control clear of the route's figures. */
  scroll-padding-block: 5rem;
  scrollbar-width: thin;
}

.actions {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--sidebar-padding);
  border-top: 1px solid var(--color-divider);
  background: var(--color-background);
}

.map {
  position: relative;
  display: flex;
  flex: 1;
  background: var(--color-surface);
}

.chartArea {
  position: absolute;
  inset: auto 0 0;
  padding: 0 var(--space-xl) var(--space-xl);
  pointer-events: none;
}

.chartCard {
  padding: var(--space-md) var(--space-xl) var(--space-md) var(--space-lg);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
  background: var(--color-raised);
  pointer-events: auto;
}

@media (width < 43em) {
  .planner {
    flex-direction: column-reverse;
    height: auto;
  }

  .sidebar {
    width: auto;
    border: 0;
  }

  .content {
    padding: var(--space-lg);
    overflow: visible;
  }

  .actions {
    position: sticky;
    z-index: 3;
    bottom: 0;
    padding-inline: var(--space-lg);
  }

  .map {
    flex: none;
    height: max(340px, 48svh);
  }
}
