.bar {
  display: flex;
  gap: 2px;
  height: 8px;
  overflow: hidden;
  border-radius: var(--radius-pill);
  print-color-adjust: exact;
}

.bar span {
  flex-basis: 3px;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 2px var(--space-md);
  color: var(--color-text-secondary);
  font-size: var(--font-size-caption);
  print-color-adjust: exact;
}

.legend span {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: var(--space-xs);
  border-radius: 50%;
}

.signposted {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font-size: var(--font-size-label);
}

.signposted svg {
  color: var(--color-accent);
}
