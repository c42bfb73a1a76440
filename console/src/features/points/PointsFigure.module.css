.figure {
  min-width: 44px;
  min-height: 44px;
  text-align: right;
  text-decoration: underline dotted var(--color-text-secondary);
  text-underline-offset: 4px;
}

.figure:hover {
  color: var(--color-accent);
}

.total td {
  border-top: 1px solid var(--color-border);
  font-weight: 700;
}
