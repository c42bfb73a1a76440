.option {
  display: flex;
  align-items: center;
  gap: 8px;
  width: auto;
  min-height: 44px;
  padding: 8px 16px 8px 12px;
  border-color: var(--color-border);
  font-weight: 600;
}

.option[data-checked] {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
}
