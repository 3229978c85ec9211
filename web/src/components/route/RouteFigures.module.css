.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: var(--space-sm);
}

.figures div {
  display: flex;
  flex-direction: column-reverse;
}

.figures dt {
  color: var(--color-text-secondary);
  font-size: var(--font-size-caption);
}

.figures dd {
  font-size: var(--font-size-title);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1.2;
  word-spacing: -2px;
}

.figures small {
  font-size: var(--font-size-caption);
  font-weight: 600;
}

.stale {
  color: var(--color-text-secondary);
}
