.prompt {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 6px 6px 6px 12px;
  border: 1px solid var(--color-accent-border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-accent-tint);
}

.text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.2;
}
