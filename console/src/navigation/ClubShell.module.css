.link {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  min-height: 46px;
  padding: 0 12px;
  border-radius: var(--mantine-radius-md);
  color: var(--color-text-secondary);
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  background: var(--color-raised);
}

.link[aria-current='page'] {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.navbar {
  gap: 4px;
  overflow-y: auto;
  border-color: var(--color-border);
}

.main {
  outline: none;
}

/* A view that covers the viewport takes the header out of the tab order too. */
.shell:has([data-covers-viewport]) > header {
  display: none;
}

.skipLink {
  position: fixed;
  z-index: 300;
  top: 8px;
  left: 8px;
  padding: 12px 18px;
  border-radius: var(--mantine-radius-md);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 700;
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}
