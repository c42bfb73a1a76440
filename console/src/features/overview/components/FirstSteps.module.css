.step {
  display: flex;
  align-items: flex-start;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-md);
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-md);
  background: var(--color-raised);
  color: inherit;
  text-decoration: none;
}

.step:hover {
  border-color: var(--color-accent-border);
}
