.frame {
  position: relative;
  max-width: 100%;
}

.frame[data-selected='true'] {
  border-color: var(--color-accent);
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.frame:has(:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.frame span {
  overflow: hidden;
  text-overflow: ellipsis;
}

.frame select {
  position: absolute;
  inset: 0;
  width: 100%;
  background: var(--color-raised);
  color: var(--color-text);
  opacity: 0;
  cursor: pointer;
}
