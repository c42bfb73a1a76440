.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 0;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

.title {
  color: var(--color-text);
  font-weight: 700;
  overflow-wrap: anywhere;
  text-decoration: none;
}

/* The title's link covers the row; the action is raised above it. */
.title::after {
  position: absolute;
  content: '';
  inset: 0;
}

.title:hover {
  color: var(--color-accent);
}

.action {
  position: relative;
  flex: none;
}

.date {
  display: grid;
  width: 52px;
  height: 56px;
  flex: none;
  place-content: center;
  border-radius: var(--mantine-radius-md);
  background: var(--color-raised);
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.1;
  text-align: center;
}

.date[data-open] {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.month {
  font-size: 0.6875rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
