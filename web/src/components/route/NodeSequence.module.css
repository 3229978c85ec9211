.sequence {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  row-gap: var(--space-md);
}

.item {
  display: flex;
}

/* The bottom border is the connecting line, level with the centres of the badges. */
.leg {
  display: flex;
  align-items: end;
  min-width: 12px;
  height: calc(0.875rem + 1px);
  border-bottom: 2px solid var(--color-divider);
}

.leg span {
  min-width: 3.25rem;
  color: var(--color-text-secondary);
  font-size: var(--font-size-caption);
  text-align: center;
}
