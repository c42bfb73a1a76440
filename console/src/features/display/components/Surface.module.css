.surface {
  border: max(1px, 0.1em) solid var(--color-border);
  border-radius: 2.4em;
  background: var(--surface);
}

.surface header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 2em;
  margin-bottom: 1em;
  white-space: nowrap;
}

.surface header p {
  color: var(--color-text-secondary);
  font-size: 2em;
  font-weight: 600;
}
