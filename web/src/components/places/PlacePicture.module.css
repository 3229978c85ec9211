/* The two gradients draw hills along the bottom edge. */
.picture {
  --hill: color-mix(in srgb, currentColor 7%, transparent);

  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  background-image:
    radial-gradient(60% 36% at 22% 104%, var(--hill) 99%, transparent),
    radial-gradient(70% 30% at 88% 104%, var(--hill) 99%, transparent);
}

.picture svg {
  width: auto;
  height: 46%;
}
