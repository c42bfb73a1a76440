.actions {
  position: sticky;
  bottom: 0;
  z-index: 2;
  padding-block: var(--mantine-spacing-sm);
  border-top: 1px solid var(--color-border);
  background: var(--color-background);
}

/* Keeps a focused field clear of the sticky bar. */
html:has(.actions) {
  scroll-padding-bottom: 96px;
}
