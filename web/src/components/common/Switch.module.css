.switch {
  display: inline-flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  min-height: var(--touch-size);
  font-size: 0.9375rem;
  font-weight: 600;
  cursor: pointer;
}

.switch input {
  flex: none;
  width: 46px;
  height: 28px;
  margin: 0;
  padding: 3px;
  border-radius: var(--radius-pill);
  background: var(--color-control-outline);
  appearance: none;
  cursor: inherit;
  transition: background 0.15s;
}

.switch input::before {
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--color-background);
  content: '';
  transition: translate 0.15s;
}

.switch input:checked {
  background: var(--color-accent);
}

.switch input:checked::before {
  translate: 18px;
}
