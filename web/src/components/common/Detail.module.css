.heading {
  display: grid;
  gap: var(--space-xs);
  overflow-wrap: anywhere;
}

.headingRow {
  display: flex;
  align-items: center;
}

.overline {
  flex: 1;
  color: var(--color-accent);
}

.figure > div {
  position: relative;
  overflow: hidden;
  border-radius: var(--radius-lg);
  aspect-ratio: 2 / 1;
}

.figure figcaption {
  margin-top: var(--space-xs);
  color: var(--color-text-secondary);
  font-size: var(--font-size-caption);
}

.paragraphs {
  overflow-wrap: anywhere;
  white-space: pre-line;
}
