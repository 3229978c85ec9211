.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--space-sm) var(--space-lg);
  font-size: var(--font-size-label);
}

.links:empty {
  display: none;
}
