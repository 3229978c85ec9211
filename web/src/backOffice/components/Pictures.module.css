.photo {
  width: 100%;
  border-radius: var(--radius-md);
  background: var(--color-surface-strong);
  object-fit: cover;
  aspect-ratio: 16 / 9;
}

.thumbnail {
  flex: none;
  width: 48px;
  height: 48px;
  border-radius: var(--radius-md);
  object-fit: cover;
}

.thumbnail polyline {
  fill: none;
  stroke: var(--color-on-node-badge);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 5;
}
