.card {
  --color-text-secondary: var(--color-on-dark-secondary);
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 20px;
  padding: 20px;
  border-radius: var(--mantine-radius-lg);
  background: radial-gradient(at 75% 0%, var(--color-table-center), var(--color-table-edge) 85%);
  color: var(--color-on-dark);
}

.card a:focus-visible {
  outline-color: var(--color-on-dark);
}

.title {
  color: inherit;
  overflow-wrap: anywhere;
  text-decoration: none;
}

.title:hover {
  text-decoration: underline;
}

.figure {
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.25;
}
