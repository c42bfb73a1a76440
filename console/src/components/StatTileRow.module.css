.row {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-sm);
}

.row > * {
  flex: 1 1 150px;
}
