.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: var(--space-xs) var(--space-sm);
  border-radius: var(--radius-md);
  text-align: left;
  outline-offset: -2px;
}

.row:hover,
.row[aria-selected='true'] {
  background: var(--color-surface-strong);
}

.texts {
  display: grid;
  flex: 1;
  line-height: 1.3;
}

.title,
.subtitle {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.title {
  font-size: 0.9375rem;
  font-weight: 600;
}

.subtitle {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}
