.bar {
  position: sticky;
  z-index: 5;
  bottom: 0;
  margin-top: 12px;
  padding-block: 12px;
  border-top: 1px solid var(--color-border);
  background: var(--color-background);
}
