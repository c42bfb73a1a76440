.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 45px;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}
