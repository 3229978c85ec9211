.button {
  flex: auto;
  padding-inline: var(--space-sm);
  font-size: min(0.9375rem, 4.4vw);
}
