.legend {
  padding: 0 0 6px;
  font-size: var(--font-size-label);
  font-weight: 600;
}

.track {
  display: flex;
  padding: 3px;
  border-radius: var(--radius-pill);
  background: var(--color-surface-strong);
}

.segment {
  position: relative;
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-height: 38px;
  padding: 0 min(10px, 2vw);
  border-radius: var(--radius-pill);
  color: var(--color-text-secondary);
  font-size: var(--font-size-label);
  font-weight: 600;
  line-height: 1.15;
  text-align: center;
}

.segment input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.segment:hover {
  color: var(--color-text);
}

.segment:has(:checked) {
  background: var(--color-background);
  box-shadow: var(--shadow-raised);
  color: var(--color-accent);
}
