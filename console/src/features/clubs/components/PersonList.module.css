.row {
  min-height: 61px;
  padding: 8px 0;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}
