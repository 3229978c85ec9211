/* A layer ranks below any `className` that a caller passes, whichever file loads first. */
@layer reset, controls;

@layer controls {
  .button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: var(--space-sm);
    min-height: var(--touch-size);
    padding: var(--space-xs) 20px;
    border-radius: var(--radius-pill);
    font: 700 var(--font-size-body) / 1.2 var(--font-display);
    text-decoration: none;
  }

  .button:hover:not(:disabled) {
    background-image: linear-gradient(color-mix(in srgb, currentColor 9%, transparent) 0 0);
  }

  .button:active:not(:disabled) {
    background-image: linear-gradient(color-mix(in srgb, currentColor 18%, transparent) 0 0);
  }

  .button:disabled {
    opacity: 0.45;
  }

  .round {
    flex: none;
    width: var(--touch-size);
    padding: 0;
  }

  .filled {
    background-color: var(--color-accent);
    color: var(--color-on-accent);
  }

  .tonal {
    background-color: var(--color-accent-container);
    color: var(--color-accent);
  }

  .outlined {
    border: 1px solid var(--color-control-outline);
    color: var(--color-text);
  }

  .text {
    gap: 6px;
    padding-inline: var(--space-md);
    color: var(--color-accent);
    font: 600 0.9375rem / 1.2 var(--font-body);
  }

  .danger {
    background-color: var(--color-error);
    color: var(--color-background);
  }

  .plain {
    color: var(--color-text-secondary);
  }

  .floating {
    background-color: var(--color-raised);
    box-shadow:
      0 0 0 1px var(--color-divider),
      var(--shadow-raised);
    color: var(--color-text);
  }
}
