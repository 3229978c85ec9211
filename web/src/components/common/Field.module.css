.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.field label {
  font-size: var(--font-size-label);
  font-weight: 600;
}

.frame {
  display: flex;
  align-items: center;
  border: 1px solid var(--color-control-outline);
  border-radius: var(--radius-md);
  background: var(--color-raised);
}

.frame:has(.control:focus) {
  border-color: var(--color-accent);
  outline: 1px solid var(--color-accent);
}

.frame:has(.control[aria-invalid='true']) {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}

.control {
  flex: 1;
  width: 100%;
  min-width: 0;
  min-height: 46px;
  padding: 10px 14px;
  border: 0;
  border-radius: inherit;
  outline: none;
  background: inherit;
  color: var(--color-text);
  text-overflow: ellipsis;
}

textarea.control {
  resize: vertical;
}

select.control {
  margin-right: var(--space-sm);
}

.control::placeholder {
  color: var(--color-text-secondary);
}

.control::-webkit-search-cancel-button {
  display: none;
}

.search {
  padding-left: var(--space-lg);
  border-radius: var(--radius-pill);
  color: var(--color-text-secondary);
}

.search .control {
  padding-left: var(--space-sm);
}

.hint,
.error {
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
}

.error {
  color: var(--color-error);
}
