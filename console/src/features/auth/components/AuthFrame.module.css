.header {
  position: relative;
  overflow: hidden;
  padding: 24px;
  background: radial-gradient(circle at 15% 0%, var(--color-table-center), var(--color-table-edge));
  color: var(--color-on-dark);
}

.watermark {
  position: absolute;
  top: -14px;
  right: -44px;
  opacity: 0.12;
}

.tabs {
  gap: 0;
  padding: 3px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-raised);
}

.tab {
  flex: 1;
  min-height: 38px;
  border-radius: var(--mantine-radius-sm);
  color: var(--color-text-secondary);
  font-weight: 700;
}

.tab[data-active] {
  color: var(--color-on-primary);
}
