.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-md) var(--space-xxl);
  padding: var(--space-xl);
  border-top: 1px solid var(--color-divider);
  background: var(--color-surface);
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
}

.footer strong {
  margin-right: var(--space-sm);
  color: var(--color-accent);
  font: 700 var(--font-size-body) var(--font-display);
}

.footer a:not(:hover) {
  color: inherit;
  text-decoration: none;
}

@media (width < 43em) {
  .footer {
    justify-content: center;
    text-align: center;
  }

  .footer strong {
    display: block;
    margin: 0;
  }
}
