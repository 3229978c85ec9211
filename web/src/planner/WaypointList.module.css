.row {
  position: relative;
  display: flex;
  align-items: center;
  margin: 0 -10px 0 -6px;
  border-radius: var(--radius-md);
}

.dragged {
  z-index: 1;
  background: var(--color-raised);
  box-shadow: var(--shadow-overlay);
}

.refused {
  background: var(--color-error-container);
}

.handle {
  width: 32px;
  cursor: grab;
  touch-action: none;
}

.dragged .handle {
  cursor: grabbing;
}
