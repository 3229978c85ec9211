.photo {
  width: 100%;
  border-radius: var(--radius-md);
  background: var(--color-surface-strong);
  object-fit: cover;
  aspect-ratio: 16 / 9;
}

.thumbnail {
  position: relative;
  display: flex;
  flex: none;
  width: 48px;
  height: 48px;
  overflow: hidden;
  border-radius: var(--radius-md);
}
