.top {
  display: grid;
  gap: var(--mantine-spacing-sm);
  grid-template-columns: minmax(0, 1fr);
}

@media (min-width: 48em) {
  .top {
    grid-template-columns: minmax(0, 5fr) minmax(0, 2fr);
  }
}
