.avatar {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
  color: var(--color-on-primary);
  font-weight: 700;
}

.label {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  min-width: 0;
}

.lines {
  min-width: 0;
}

.name {
  composes: two-lines from global;
  font-size: var(--mantine-font-size-md);
  font-weight: 700;
  line-height: 1.25;
}

.detail {
  overflow-wrap: break-word;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
  line-height: 1.4;
}
