.list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(204px, 100%), 1fr));
  gap: var(--mantine-spacing-xs);
}

.item {
  display: flex;
  align-items: center;
  min-height: 54px;
  padding: 4px 4px 4px var(--mantine-spacing-xs);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
}

.withdrawButton {
  display: grid;
  flex: none;
  width: 44px;
  height: 44px;
  place-items: center;
  border-radius: var(--mantine-radius-md);
  color: var(--color-text-secondary);
}

.withdrawButton:hover:enabled {
  background: var(--color-raised);
}

.withdrawButton:disabled {
  cursor: not-allowed;
  opacity: 0.4;
}

.tickItem {
  gap: var(--mantine-spacing-xs);
  padding-right: var(--mantine-spacing-sm);
  cursor: pointer;
}

.tickItem:has(:checked) {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
}
