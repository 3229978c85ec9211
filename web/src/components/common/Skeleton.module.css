.skeleton {
  border-radius: var(--radius-md);
  background: var(--color-surface-strong);
  animation: pulse 0.9s ease-in-out infinite alternate;
}

.spinner {
  flex: none;
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
