.action {
  flex: none;
  height: 44px;
  padding: 0 10px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-default);
  font-size: 0.9375rem;
  font-weight: 700;
}

.action:hover {
  background: var(--mantine-color-default-hover);
}

.action:active {
  translate: 0 1px;
}

.action[data-destructive] {
  border-color: transparent;
  background: var(--color-danger-tint);
  color: var(--color-danger);
}

.action[data-destructive]:hover {
  background: color-mix(in srgb, var(--color-danger-tint), var(--color-live) 12%);
}
