/* It covers the map's buttons. */
.frame {
  position: absolute;
  z-index: 1;
  inset: 0;
  display: flex;
  overflow: auto;
  background: var(--color-surface);
}
