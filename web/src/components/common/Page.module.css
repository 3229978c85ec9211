.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-xl);
  width: 100%;
  margin: 0 auto;
  padding: clamp(var(--space-xl), 4vw, 40px) clamp(var(--space-lg), 4vw, var(--space-xxl)) 64px;
}

.form {
  max-width: 30rem;
}

.text {
  max-width: 45rem;
}

.wide {
  max-width: 80rem;
}

.heading {
  display: grid;
  gap: var(--space-xs);
  min-width: 0;
  overflow-wrap: anywhere;
}

.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  min-width: 0;
  padding: clamp(var(--space-lg), 3vw, var(--space-xl));
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-lg);
  background: var(--color-raised);
}
