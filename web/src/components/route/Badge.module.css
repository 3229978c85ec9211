.node,
.place {
  display: inline-grid;
  flex: none;
  place-items: center;
  print-color-adjust: exact;
}

.node {
  border-radius: 50%;
  background: var(--color-node-badge);
  color: var(--color-on-node-badge);
  font-weight: 700;
  line-height: 1;
}

.place {
  border-radius: var(--radius-md);
}

.position {
  composes: place;
  width: 36px;
  height: 36px;
  background: var(--color-accent-container);
  color: var(--color-accent);
}

.nodeWaypoint {
  composes: node;
  width: 1.75rem;
  height: 1.75rem;
  font-size: 0.8125rem;
}

.waypoint {
  composes: nodeWaypoint;
  border-radius: var(--radius-sm);
  background: var(--color-accent);
  color: var(--color-on-accent);
}
