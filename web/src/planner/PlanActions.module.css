.button {
  flex: auto;
  padding-inline: var(--space-sm);
  font-size: 0.9375rem;
}
