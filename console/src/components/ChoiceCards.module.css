.card {
  display: flex;
  flex-direction: column;
  align-items: stretch;
  padding: var(--mantine-spacing-sm);
  border-color: var(--color-border);
}

.card:hover {
  background: var(--color-raised);
}

.card[data-checked] {
  border-color: var(--color-accent-border);
  background: var(--color-accent-tint);
}
