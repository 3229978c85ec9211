.rating {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  font-size: var(--font-size-label);
  font-weight: 600;
}

.star {
  color: var(--color-rating);
}
