.heading {
  display: flex;
  align-items: center;
  gap: 10px;
  overflow-wrap: anywhere;
}

.summary {
  display: block;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.tieBody {
  align-items: center;
}

.tieLabel {
  padding-block: 10px;
  font-size: 0.9375rem;
  font-weight: 500;
}

.actions {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: calc(var(--mantine-spacing-lg) * -1);
  padding-block: 4px var(--mantine-spacing-lg);
  background: var(--color-card);
}

.actions > button {
  flex: 1 1 8.5rem;
  height: 52px;
  padding-inline: 8px;
  font-size: 1rem;
}

.actions > .knockout {
  background: var(--color-live);
  color: var(--color-on-dark);
}

.actions > .knockout:hover {
  background: color-mix(in srgb, var(--color-live), black 12%);
  color: var(--color-on-dark);
}
