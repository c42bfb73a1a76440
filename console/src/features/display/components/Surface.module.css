.surface {
  border: max(1px, 0.1em) solid var(--color-border);
  border-radius: 2.4em;
  background: var(--surface);
}
