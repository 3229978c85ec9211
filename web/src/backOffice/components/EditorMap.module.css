.search {
  position: absolute;
  z-index: 2;
  top: var(--space-lg);
  left: var(--space-lg);
  width: min(320px, calc(100% - 88px));
}

.placement {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: end;
  justify-content: center;
  padding-bottom: 36px;
  pointer-events: none;
}

.placement button {
  box-shadow: var(--shadow-raised);
  pointer-events: auto;
}

.crosshair {
  position: absolute;
  inset: 0;
  margin: auto;
  opacity: 0.4;
}
