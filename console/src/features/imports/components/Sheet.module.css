.frame {
  overflow-x: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
}

.grid {
  min-width: 100%;
  border-collapse: collapse;
  font-size: 14px;
}

.grid th,
.grid td {
  max-width: 220px;
  overflow: hidden;
  padding: 5px 10px;
  border: 1px solid var(--color-border);
  text-align: start;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.grid tr:first-child > * {
  border-top: 0;
}

.grid tr > :first-child {
  border-inline-start: 0;
}

.grid tr > :last-child {
  border-inline-end: 0;
}

.grid tbody tr:last-child > * {
  border-bottom: 0;
}

.grid thead th {
  min-width: 150px;
  padding: 6px;
  background: var(--color-raised);
}

.grid .rowNumber {
  position: sticky;
  z-index: 1;
  inset-inline-start: 0;
  width: 44px;
  min-width: 44px;
  background: var(--color-raised);
  color: var(--color-text-secondary);
  font-weight: 500;
  text-align: center;
}

.grid [data-ignored] {
  color: var(--color-text-secondary);
}

.grid .header td {
  font-weight: 700;
}

.grid .header td:not([data-ignored]) {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.role select {
  font-size: 14px;
  font-weight: 600;
}

.role select[data-ignored] {
  border-style: dashed;
  background: transparent;
  font-weight: 400;
}

.example {
  font-size: 12px;
}

.example td {
  padding: 4px 8px;
}
