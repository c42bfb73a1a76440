.rank {
  display: inline-grid;
  flex: none;
  place-items: center;
  min-width: 32px;
  height: 32px;
  border-radius: 16px;
  color: var(--color-text-secondary);
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.rank[data-medal] {
  background: var(--medal-color);
  color: var(--color-on-primary);
}

.podium {
  display: flex;
  align-items: flex-end;
  justify-content: center;
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.column {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  min-width: 0;
  max-width: 200px;
  overflow-wrap: anywhere;
  text-align: center;
}

.column:nth-child(2) {
  order: -1;
}

.ring {
  margin-bottom: 4px;
  padding: 3px;
  border: 2px solid var(--medal-color);
  border-radius: 50%;
}

.block {
  display: grid;
  align-self: stretch;
  place-content: center;
  margin-top: 4px;
  border-top: 3px solid var(--medal-color);
  border-radius: var(--mantine-radius-md) var(--mantine-radius-md) 0 0;
  background: linear-gradient(color-mix(in srgb, var(--medal-color) 26%, transparent), transparent);
}
