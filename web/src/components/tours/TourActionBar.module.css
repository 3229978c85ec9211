.button {
  flex: 1 1 auto;
  padding-inline: 6px;
  font-size: clamp(var(--font-size-label), 1.6vw, var(--font-size-body));
}

.iconLink {
  flex: none;
  width: var(--touch-size);
  padding: 0;
}
