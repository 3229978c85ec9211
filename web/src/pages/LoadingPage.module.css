.page {
  display: grid;
  flex: 1;
  place-items: center;
  color: var(--color-accent);
}
