.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 8px 0;
  border-top: 1px solid var(--color-border);
}

/* A focused control scrolls clear of the sticky footer. */
.row :is(input, button) {
  scroll-margin-block: 72px 120px;
}

.footer {
  position: sticky;
  z-index: 2;
  bottom: 0;
  padding-block: var(--mantine-spacing-md);
  border-top: 1px solid var(--color-border);
  background: var(--color-card);
}
