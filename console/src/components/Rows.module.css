.row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 45px;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

.rowButton {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
  min-width: 0;
  min-height: 54px;
  padding-block: 4px;
  border-radius: var(--mantine-radius-sm);
  outline-offset: -2px;
}

.rowButton:hover:enabled {
  color: var(--color-accent);
}

.rowButton:active:enabled {
  background: var(--color-raised);
}

.rowButton:disabled {
  cursor: not-allowed;
  opacity: 0.6;
}
