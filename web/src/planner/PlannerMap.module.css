.frame {
  position: absolute;
  inset: 0;
}

.hint {
  position: absolute;
  top: var(--space-lg);
  left: var(--space-lg);
  max-width: calc(100% - 92px);
  border-radius: var(--radius-md);
  box-shadow: var(--shadow-overlay);
}

/* The focus ring, and a ring around the point that Enter picks. */
.keyboardTarget {
  position: absolute;
  inset: 0;
  display: none;
  border: 3px solid var(--color-accent);
  pointer-events: none;
}

.frame:has(canvas:focus-visible) .keyboardTarget {
  display: block;
}

.keyboardTarget::before {
  position: absolute;
  inset: 0;
  width: 32px;
  height: 32px;
  margin: auto;
  border: 3px solid var(--color-text);
  border-radius: 50%;
  outline: 2px solid var(--color-background);
  content: '';
}

.keyboardTarget span {
  position: absolute;
  top: calc(50% + 28px);
  left: 50%;
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-md);
  background: var(--color-text);
  color: var(--color-background);
  font-size: var(--font-size-caption);
  translate: -50%;
}
