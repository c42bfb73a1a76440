.list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(140px, 100%), 1fr));
  gap: 8px;
}

.item {
  position: relative;
  padding: 8px var(--mantine-spacing-xs);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-sm);
}

.item[data-skipped] {
  border-style: dashed;
}

.item .label {
  color: var(--color-text);
  font-weight: 600;
}

/* Makes the whole tile the checkbox's target. */
.label::after {
  position: absolute;
  inset: 0;
  content: '';
}

.item[data-skipped] .label {
  color: var(--color-text-secondary);
  text-decoration: line-through;
}
