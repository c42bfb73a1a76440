.formula,
.excerpt {
  font-family: var(--mantine-font-family-monospace);
  font-size: var(--mantine-font-size-sm);
}

.excerpt {
  min-height: 44px;
  padding: 0 12px;
  border-radius: var(--mantine-radius-md);
  background: var(--color-raised);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.excerpt mark {
  padding: 2px 1px;
  border-radius: 4px;
  background: var(--color-live);
  color: var(--color-on-dark);
  font-weight: 700;
}
