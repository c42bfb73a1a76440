.draw {
  --row-size: 2.95em;
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  gap: 1.2em;
  min-height: 0;
  padding-bottom: 2em;
}

.title {
  color: var(--color-accent);
  font-size: 2.8em;
  font-weight: 700;
  letter-spacing: 0.14em;
  text-align: center;
  text-transform: uppercase;
}

.tables {
  display: flex;
  justify-content: center;
  gap: 2em;
}

.tables > * {
  flex: 1;
  max-width: 60em;
}

@media (orientation: portrait) {
  .tables {
    flex-wrap: wrap;
  }

  .tables > * {
    flex-basis: 40%;
  }
}
