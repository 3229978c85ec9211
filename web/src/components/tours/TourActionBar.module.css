.button {
  flex: 1 1 auto;
  padding-inline: var(--space-md);
  font-size: clamp(var(--font-size-label), 4vw, var(--font-size-body));
}

.iconLink {
  flex: none;
  width: var(--touch-size);
  padding: 0;
}
