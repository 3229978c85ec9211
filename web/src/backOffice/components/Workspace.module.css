.workspace,
.planner {
  --planner-height: calc(100dvh - var(--header-height) - var(--section-tabs-height));
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.header {
  padding: var(--space-md) 20px;
}

.heading h1 {
  flex: 1;
  font-size: 1.375rem;
}

.mainButton {
  flex: 1;
}

.map {
  position: relative;
  height: 45dvh;
  min-height: 280px;
  background: var(--color-surface);
}

.content {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-lg) 20px var(--space-xl);
}

.footer {
  position: sticky;
  bottom: 0;
  padding: var(--space-md) 20px;
  border-top: 1px solid var(--color-divider);
  background: var(--color-background);
}

@media (width < 43em) {
  .content {
    --state-icon-display: none;
  }

  /* The sticky footer must not cover the focused field. */
  html:has(.footer) {
    scroll-padding-bottom: 140px;
  }
}

@media (width >= 43em) {
  .workspace {
    height: var(--planner-height);
    display: grid;
    grid-template:
      'header map' auto
      'content map' minmax(0, 1fr)
      'footer map' auto / clamp(min(25rem, 52vw), 32vw, 32.5rem) 1fr;
  }

  .map {
    grid-area: map;
    height: auto;
    border-left: 1px solid var(--color-divider);
  }

  .header {
    border-bottom: 1px solid var(--color-divider);
  }

  .content {
    overflow-y: auto;
  }
}
