.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md) var(--space-lg);
}

.bar > * {
  flex: 1 1 18.75rem;
  min-width: 0;
}

.bar > .chips {
  flex: 0 1 auto;
}
