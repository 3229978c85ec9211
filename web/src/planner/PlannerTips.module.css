.tips {
  display: grid;
  gap: var(--space-md);
  margin-top: auto;
  padding-top: var(--space-lg);
  border-top: 1px solid var(--color-divider);
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
}

.tips li {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.tips svg {
  color: var(--color-accent);
}

@media (pointer: coarse) {
  .tips {
    display: none;
  }
}
