.app {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  outline: none;
}

.skipButton {
  position: absolute;
  z-index: 1;
  top: var(--space-sm);
  left: var(--space-sm);
}

.skipButton:not(:focus) {
  translate: 0 -200%;
}
