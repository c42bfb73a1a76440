.rows {
  container: rows / inline-size;
}

.row {
  display: grid;
  grid-template-areas: 'player order' 'counts counts';
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 6px 8px;
  padding: 8px 0;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

.row + .row[data-tied] {
  border-top: 1px dashed var(--color-accent-border);
}

.player,
.orderButtons,
.counts {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 0;
}

.player {
  grid-area: player;
  gap: 8px;
}

.orderButtons {
  grid-area: order;
}

.counts {
  grid-area: counts;
}

.rowButton {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  height: 44px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-default);
  font-size: 0.875rem;
  font-weight: 600;
}

.rowButton:hover {
  background: var(--mantine-color-default-hover);
}

.rowButton[aria-disabled='true'] {
  cursor: not-allowed;
  opacity: 0.35;
}

.rowButton[aria-pressed='true'] {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.tieButton {
  flex-direction: column;
  font-size: 0.75rem;
  line-height: 1;
}

.tieGap {
  flex: none;
  width: 44px;
}

.removeButton {
  margin-left: auto;
  border-color: transparent;
  background: none;
  color: var(--color-text-secondary);
}

/* A count, or the button of the eliminators, with its label inside the border. */
.cell {
  display: flex;
  flex-direction: column;
  justify-content: center;
  width: 5.25rem;
  min-width: 0;
  min-height: 44px;
  padding: 0 8px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-default);
  font-weight: 600;
  line-height: 1.2;
}

button.cell {
  width: 6.5rem;
}

.cell:focus-within {
  border-color: var(--color-accent);
  box-shadow: 0 0 0 1px var(--color-accent);
}

.cell:has([aria-invalid='true']) {
  border-color: var(--color-danger);
}

.cellLabel {
  overflow: hidden;
  color: var(--color-text-secondary);
  font-size: 0.6875rem;
  white-space: nowrap;
}

.cellValue {
  width: 100%;
  padding: 0;
  overflow: hidden;
  border: 0;
  outline: none;
  background: none;
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.error {
  grid-column: 1 / -1;
  color: var(--color-danger);
  font-size: 0.875rem;
}

@container rows (min-width: 520px) {
  .row:not(:has(.cell + .cell)) {
    grid-template-areas: 'player order counts';
    grid-template-columns: minmax(0, 1fr) auto auto;
  }
}

@container rows (min-width: 720px) {
  .row {
    grid-template-areas: 'player order counts';
    grid-template-columns: minmax(0, 1fr) auto auto;
    column-gap: 16px;
  }

  button.cell {
    width: 9rem;
  }
}

.details {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--mantine-spacing-sm);
}

.wideField,
.extrasButton {
  grid-column: span 2;
}

.extrasButton {
  place-self: end start;
  max-width: 100%;
  padding-inline: 8px;
}

@media (min-width: 48em) {
  .details {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}
