.summary {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.wideButton {
  flex: 1 1 auto;
  padding-inline: var(--space-sm);
  font-size: var(--font-size-label);
}

.mapNotice {
  position: absolute;
  top: var(--space-lg);
  left: var(--space-lg);
  max-width: calc(100% - 92px);
}

.fact {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.fact > svg {
  color: var(--color-accent);
}
