.shape {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.shape polyline {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.shape circle {
  fill: var(--color-node-badge);
  stroke: var(--color-on-node-badge);
}
