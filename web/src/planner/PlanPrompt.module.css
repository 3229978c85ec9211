.prompt {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  margin: var(--space-xs) 0 var(--space-sm);
  padding: var(--space-xl);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
  text-align: center;
  text-wrap: balance;
}

.loopButton {
  margin-top: var(--space-sm);
}
