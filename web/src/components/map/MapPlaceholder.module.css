/* It covers the map's buttons. */
.frame {
  position: absolute;
  z-index: 1;
  inset: 0;
  display: grid;
  place-items: center;
  overflow: auto;
  background: var(--color-surface);
  container-type: size;
}

.frame[role='progressbar'] {
  color: var(--color-accent);
}
