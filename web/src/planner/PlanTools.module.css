.tools {
  position: absolute;
  top: var(--space-lg);
  left: var(--space-lg);
  display: flex;
  border-radius: var(--radius-pill);
  background: var(--color-raised);
  box-shadow:
    0 0 0 1px var(--color-divider),
    var(--shadow-raised);
}

.tools button {
  color: var(--color-text);
}
