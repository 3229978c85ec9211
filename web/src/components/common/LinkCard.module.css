.list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
}

.tileList {
  grid-template-columns: repeat(auto-fill, minmax(min(18.75rem, 100%), 1fr));
  gap: clamp(var(--space-lg), 2vw, var(--space-xl));
}

.smallTileList {
  grid-template-columns: repeat(auto-fill, minmax(clamp(8.75rem, 14vw, 11rem), 1fr));
  gap: var(--space-lg);
}

.card,
.placeholder {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
  transition: box-shadow 0.15s;
}

.card:hover {
  border-color: var(--color-control-outline);
  box-shadow: var(--shadow-raised);
}

.card:has(.title:focus-visible) {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.picture {
  position: relative;
  flex: none;
  overflow: hidden;
  background: var(--color-surface-strong);
  aspect-ratio: 16 / 9;
}

.photo {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.texts {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  padding: var(--space-lg);
  overflow-wrap: anywhere;
}

.overline {
  color: var(--color-accent);
  font-size: 0.8125rem;
  font-weight: 600;
}

.title {
  outline: none;
  color: inherit;
  font: 700 var(--font-size-heading) / 1.3 var(--font-display);
  text-decoration: none;
}

.title span {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.title::after {
  position: absolute;
  inset: 0;
  content: '';
}

.action {
  position: absolute;
  top: var(--space-md);
  right: var(--space-md);
}

/* The figures of adjacent cards line up, however many lines each title has. */
:is(.tile, .smallTile) .title {
  flex: 1;
}

.smallTile .picture {
  aspect-ratio: 3 / 2;
}

.row {
  flex-direction: row;
  align-items: center;
  padding-left: 10px;
}

.row .picture {
  width: 72px;
  margin-block: 10px;
  border-radius: var(--radius-md);
  aspect-ratio: 1;
}

.row .action {
  position: relative;
  inset: auto;
  align-self: start;
}

.card:is(.row, .smallTile) .texts {
  gap: 2px;
  padding: var(--space-md);
}

.card.row:has(.action) .texts {
  padding-right: 0;
}

:is(.row, .smallTile) .title {
  font-size: var(--font-size-body);
}

@media (width >= 43em) {
  .lead {
    flex-direction: row;
    min-height: 320px;
    border-radius: var(--radius-xl);
  }

  .lead .picture {
    flex: 1;
    aspect-ratio: auto;
  }

  .lead .texts {
    flex: 0 0 max(44%, 24rem);
    justify-content: center;
    gap: var(--space-md);
    padding: var(--space-xxl);
  }

  .lead .title {
    font-size: var(--font-size-display);
  }
}
