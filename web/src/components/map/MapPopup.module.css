.popup {
  z-index: 2;
}

.popup :global(.maplibregl-popup-tip) {
  display: none;
}

.popup :global(.maplibregl-popup-content) {
  padding: 0;
  background: none;
  box-shadow: none;
}

.card {
  width: min(17.5rem, 100vw - 2 * var(--space-sm));
  padding: 6px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
  outline: none;
  background: var(--color-raised);
  box-shadow: var(--shadow-overlay);
  font: var(--font-size-body) / 1.45 var(--font-body);
}

.heading {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm) var(--touch-size) var(--space-sm) var(--space-sm);
}

.heading:not(:nth-last-child(2)) {
  margin-bottom: var(--space-xs);
  border-bottom: 1px solid var(--color-divider);
}

.closeButton {
  position: absolute;
  top: 10px;
  right: 6px;
}

/* A narrow map has no room beside the position. MapLibre sets the transform inline. */
@media (width < 56.25em) {
  .popup:global(.maplibregl-popup) {
    top: var(--space-sm);
    left: var(--space-sm);
    transform: none !important;
  }
}
