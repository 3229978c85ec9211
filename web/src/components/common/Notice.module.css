.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-sm);
  padding: 0 var(--space-md);
  border-radius: var(--radius-md);
  font-size: var(--font-size-label);
  font-weight: 600;
  text-align: start;
}

.message {
  flex: 1 1 0;
  min-width: 0;
  padding: var(--space-md) 0;
}

/* An action moves to a line of its own before the message gets narrower than this. */
.message:not(:last-child) {
  min-width: min(10rem, 80%);
}

.action {
  margin-inline: auto calc(-1 * var(--space-sm));
  color: inherit;
  font-size: inherit;
  text-decoration: underline;
}

.info,
.success {
  background: var(--color-accent-container);
  color: var(--color-accent);
}

.warning {
  background: var(--color-warning-container);
  color: var(--color-warning);
}

.error {
  background: var(--color-error-container);
  color: var(--color-error);
}

.banner {
  inset: calc(var(--header-height) + var(--space-lg)) 0 auto;
  width: max-content;
  max-width: min(30rem, 100vw - 2 * var(--space-lg));
  padding: 0;
  border: 0;
  border-radius: var(--radius-md);
  background: none;
  box-shadow: var(--shadow-overlay);
}

/* The middle of a wide header is empty, and a narrow header scrolls away. */
@media (width >= 85em), (width < 43em) {
  .banner {
    top: var(--space-sm);
  }
}

/* A shorter banner would cover only part of the logo. */
@media (width < 43em) {
  .banner {
    width: 100%;
  }
}

@media print {
  .banner {
    display: none;
  }
}
