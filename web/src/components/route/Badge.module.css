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
