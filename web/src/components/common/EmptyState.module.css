.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-sm);
  max-width: 27.5rem;
  margin: auto;
  padding: var(--space-xxl) var(--space-lg);
  text-align: center;
  text-wrap: balance;
}

.circle {
  display: var(--state-icon-display, grid);
  place-items: center;
  width: 104px;
  height: 104px;
  margin-bottom: var(--space-md);
  border-radius: 50%;
  background: var(--color-accent-container);
  color: var(--color-accent);
}

.title {
  font-size: var(--font-size-title);
}

.actions {
  margin-top: var(--space-lg);
}

/* In place of a low map. */
@container (height < 25em) {
  .state {
    padding-block: var(--space-md);
  }

  .circle {
    display: none;
  }
}
