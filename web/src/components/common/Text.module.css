.body {
  font-size: var(--font-size-body);
}

.label {
  font-size: var(--font-size-label);
}

.caption {
  font-size: var(--font-size-caption);
}

.strong {
  font-weight: 600;
}

.muted {
  color: var(--color-text-secondary);
}
