.dropArea {
  border: 2px dashed var(--color-border);
  border-radius: var(--mantine-radius-lg);
}

.dropArea[data-active] {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
}
