.pairing {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-content: center;
  align-items: center;
  justify-content: center;
  gap: 8em 12em;
}

.label {
  color: var(--color-accent);
  font-size: 3.2em;
  font-weight: 700;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.pairing .code {
  display: flex;
  gap: 0.12em;
  margin: 0.15em 0 0.4em;
  font-size: 11em;
  font-weight: 700;
}

.code span {
  display: grid;
  place-items: center;
  width: 1.15em;
  height: 1.45em;
  border: 1px solid var(--color-border);
  border-radius: 0.2em;
  background: var(--surface);
}

.steps {
  display: grid;
  gap: 0.55em;
  color: var(--color-text-secondary);
  font-size: 3.4em;
  counter-reset: step;
}

.steps b {
  color: var(--color-text);
}

.steps li::before {
  content: counter(step);
  display: inline-grid;
  place-items: center;
  width: 1.5em;
  height: 1.5em;
  margin-right: 0.6em;
  border-radius: 50%;
  color: var(--color-accent);
  background: var(--color-accent-tint);
  font-weight: 700;
  counter-increment: step;
}

.scan {
  display: grid;
  justify-items: center;
  gap: 0.9em;
  color: var(--color-text-secondary);
  font-size: 2.4em;
}

.scan svg {
  width: 17em;
  height: 17em;
  border-radius: 1em;
}
