.separator {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  margin-top: calc(-1 * var(--space-md));
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
}

.separator::before,
.separator::after {
  flex: 1;
  border-top: 1px solid var(--color-divider);
  content: '';
}

.apple {
  font: 500 0.9375rem / 1.2 var(--font-body);
}

.google {
  gap: 10px;
  font:
    500 0.9375rem / 1.2 'Google Sans',
    Roboto,
    var(--font-body);
}
