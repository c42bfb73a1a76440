.heading {
  /* Takes nearly all spare width, so the actions grow only on a line of their own. */
  flex-grow: 999;
  min-width: 0;
}

@media (max-width: 35.99em) {
  .actions,
  .actions > :global(:not(.mantine-ActionIcon-root)) {
    flex-grow: 1;
  }
}
