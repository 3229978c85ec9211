.board {
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: 60px;
  padding: var(--space-sm) var(--space-lg);
}

.row + .row {
  border-top: 1px solid var(--color-divider);
}

.line {
  flex: none;
  width: 3.75rem;
  padding: var(--space-xs);
  border-radius: var(--radius-sm);
  font-size: 0.8125rem;
  font-weight: 700;
  text-align: center;
}

.direction,
.time {
  display: grid;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  line-height: 1.3;
}

.direction {
  flex: 1;
  overflow-wrap: anywhere;
}

.time {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: right;
}

.row strong {
  color: var(--color-text);
  font-size: var(--font-size-body);
  font-weight: 600;
}

.cancelled strong {
  color: inherit;
  text-decoration: line-through;
}

.status::before {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--color-ridden-route);
  content: '';
}

.status[data-live='true']::before {
  background: var(--color-success);
}
