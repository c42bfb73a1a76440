.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(4.75rem, 1fr));
  gap: 7px;
}

.option {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 10px 4px 8px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-raised);
  text-align: center;
}

.option:active {
  translate: 0 1px;
}

.option[aria-pressed='true'] {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
  box-shadow: inset 0 0 0 1px var(--color-accent);
}

.name {
  overflow-wrap: anywhere;
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.15;
}

.mark {
  position: absolute;
  top: -5px;
  right: -3px;
  padding: 0 6px;
  border-radius: 999px;
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 20px;
}
