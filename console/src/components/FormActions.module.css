.bar {
  position: sticky;
  z-index: 5;
  bottom: 0;
  margin-top: 12px;
  padding-block: 12px;
  border-top: 1px solid var(--color-border);
  background: var(--color-background);
}

/* A focused field scrolls clear of this bar and of the narrow layout's header. */
:global(html):has(.bar) {
  scroll-padding-block: 72px 140px;
}
