.layout {
  display: grid;
  align-items: start;
  gap: var(--mantine-spacing-sm);
  grid-template-columns: minmax(0, 1fr);
}

/* The second block takes the right column, and a third goes under the first. */
@media (min-width: 75em) {
  .layout {
    grid-template-columns: minmax(0, 7fr) minmax(0, 5fr);
    grid-template-rows: auto 1fr;
  }

  .layout > :nth-child(2) {
    grid-row: span 2;
  }
}
