.editor {
  container-type: inline-size;
}

.header,
.row {
  display: grid;
  align-items: center;
  gap: 4px 8px;
  grid-template-columns: 32px 88px minmax(0, 0.7fr) repeat(3, minmax(0, 1fr)) auto;
  padding: 4px;
}

.header > :first-child {
  grid-column: 2;
}

.header::after {
  width: 108px;
  content: '';
}

.row {
  position: relative;
  border-radius: var(--mantine-radius-md);
  background: var(--color-card);
}

.row[data-break] {
  margin-block: 4px;
  background: linear-gradient(var(--color-accent-tint), var(--color-accent-tint)) var(--color-card);
}

.row[data-dragging] {
  z-index: 2;
  outline: 2px solid var(--color-accent);
}

.name {
  font-weight: 700;
  line-height: 1.2;
}

.startTime {
  display: block;
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 500;
}

.fieldLabel {
  display: none;
}

.note {
  grid-column: span 3;
}

.input {
  width: 100%;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-sm);
  background: var(--mantine-color-default);
  color: var(--color-text);
  font: inherit;
}

.input[inputmode='numeric'] {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.input::placeholder {
  color: var(--color-text-secondary);
}

.input[aria-invalid='true'] {
  border-color: var(--color-danger);
}

.actions {
  display: flex;
}

.button {
  display: grid;
  width: 36px;
  height: 44px;
  padding: 0;
  place-items: center;
  border: 0;
  border-radius: var(--mantine-radius-sm);
  background: none;
  color: var(--color-text-secondary);
  cursor: pointer;
}

.button:hover:enabled {
  background: var(--color-raised);
  color: var(--color-text);
}

.button:disabled {
  cursor: not-allowed;
  opacity: 0.35;
}

.input:focus-visible,
.button:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: -1px;
}

.handle {
  width: 32px;
  cursor: grab;
  touch-action: none;
}

.message {
  grid-column: 3 / -1;
  margin: 0;
  color: var(--color-danger);
  font-size: 0.8125rem;
}

.message[data-warning] {
  color: var(--color-warning);
}

@container (max-width: 600px) {
  .header {
    display: none;
  }

  .row {
    gap: 0 6px;
    grid-template-columns: 52px repeat(3, minmax(0, 1fr));
    padding-bottom: 12px;
  }

  .name {
    grid-column: 2;
  }

  .actions {
    justify-content: end;
    grid-area: 1 / 3 / 2 / -1;
  }

  .button {
    width: 44px;
  }

  .fieldLabel {
    display: block;
    color: var(--color-text-secondary);
    font-size: 0.75rem;
    white-space: nowrap;
  }

  .input {
    padding: 0 8px;
  }

  .message {
    grid-column: 1 / -1;
  }
}
