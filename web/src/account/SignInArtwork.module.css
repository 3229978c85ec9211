.artwork {
  display: flex;
  flex: 0 0 45%;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-xxl);
  padding: var(--space-xxl);
  overflow: hidden;
}

.artwork svg {
  width: min(80%, 52dvh);
  overflow: visible;
}

.artwork path {
  fill: none;
  stroke: currentColor;
  stroke-linejoin: round;
}

.artwork circle {
  fill: var(--color-node-badge);
  stroke: currentColor;
  stroke-width: 0.7;
}

.artwork text {
  fill: currentColor;
  font-size: 4.4px;
  font-weight: 700;
  dominant-baseline: central;
  text-anchor: middle;
}

.artwork p {
  max-width: 14em;
  font: 700 var(--font-size-display) / 1.3 var(--font-display);
  text-align: center;
  text-wrap: balance;
}

@media (width < 56.25em) {
  .artwork {
    display: none;
  }
}
