.dialog {
  width: 27.5rem;
  max-width: calc(100vw - 2 * var(--space-md));
  max-height: calc(100dvh - 2 * var(--space-md));
  padding: var(--space-lg) var(--space-xl) var(--space-xl);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-xl);
  background: var(--color-raised);
  box-shadow: var(--shadow-overlay);
  color: var(--color-text);
  animation: appear 0.15s ease-out;
}

.dialog::backdrop {
  background: var(--color-scrim);
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0 calc(-1 * var(--space-md)) var(--space-sm) 0;
}

.header h2 {
  min-width: 0;
  font-size: var(--font-size-title);
}

@media (width < 30em) {
  .buttons > * {
    flex: auto;
  }
}

@keyframes appear {
  from {
    translate: 0 var(--space-sm);
  }
}
