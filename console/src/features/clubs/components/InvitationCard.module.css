.card {
  --color-text-secondary: var(--color-on-dark-secondary);
  padding: var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-md);
  background: radial-gradient(circle at 20% 0, var(--color-table-center), var(--color-table-edge));
  color: var(--color-on-dark);
  text-align: center;
}

.qrCode {
  display: block;
  margin: 0 auto var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-md);
}

.joinCode {
  padding-left: 0.18em;
  font-size: 2rem;
  font-weight: 800;
  letter-spacing: 0.18em;
  line-height: 1.25;
  user-select: all;
}
