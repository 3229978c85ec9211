.header {
  position: sticky;
  z-index: 10;
  top: 0;
  display: flex;
  flex: none;
  align-items: center;
  gap: 0 var(--space-lg);
  height: var(--header-height);
  padding: 0 var(--space-xl);
  border-bottom: 1px solid var(--color-divider);
  background: var(--color-background);
}

.logo {
  color: var(--color-accent);
  font: 700 1.5rem var(--font-display);
  text-decoration: none;
}

.navigation {
  display: flex;
}

.link {
  display: flex;
  align-items: center;
  min-height: var(--touch-size);
  padding: 0 clamp(var(--space-sm), 1.2vw, 14px);
  border-radius: var(--radius-pill);
  color: var(--color-text);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  background: var(--color-surface);
}

.link[aria-current] {
  color: var(--color-accent);
  text-decoration: underline 2px;
  text-underline-offset: 8px;
}

.actions {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  margin-left: auto;
}

.progress {
  position: absolute;
  inset: auto 0 -1px;
  height: 2px;
  background: var(--color-accent);
  transform-origin: left;
  animation: grow 3s ease-out both;
}

@keyframes grow {
  from {
    scale: 0 1;
  }
}

.avatar {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--color-accent);
  color: var(--color-on-accent);
  font: 700 var(--font-size-body) var(--font-display);
}

.identity {
  max-width: 16.25rem;
  margin-bottom: var(--space-xs);
  padding: var(--space-sm) var(--space-md) var(--space-md);
  border-bottom: 1px solid var(--color-divider);
}

.settings {
  width: 21.25rem;
  max-width: 100%;
  margin-bottom: var(--space-xs);
  padding: var(--space-md) var(--space-md) var(--space-lg);
  border-bottom: 1px solid var(--color-divider);
}

@media (width < 43em) {
  .header {
    position: relative;
    flex-wrap: wrap;
    align-content: end;
    height: auto;
    min-height: var(--header-height);
    padding: var(--space-xs) var(--space-lg) 0;
  }

  .navigation {
    flex-wrap: wrap;
    order: 1;
    justify-content: space-between;
    width: 100%;
  }
}

@media print {
  .header {
    display: none;
  }
}
