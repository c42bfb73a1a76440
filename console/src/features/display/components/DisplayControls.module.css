.controls {
  display: flex;
  gap: 1em;
}

.controls > * {
  display: grid;
  place-items: center;
  width: max(44px, 5.2em);
  height: max(44px, 5.2em);
  padding: 0;
  border: 1px solid var(--color-border);
  border-radius: 50%;
  color: var(--color-text);
  background: var(--color-raised);
  font: inherit;
  cursor: pointer;
}

.controls > :hover {
  border-color: var(--color-accent);
}

.controls > :focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.controls > [aria-pressed='true'] {
  color: var(--color-on-primary);
  background: var(--color-primary);
}

.hint {
  position: absolute;
  inset: auto 0 0.6em;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.4em;
  color: var(--color-warning);
  font-size: 1.8em;
  font-weight: 600;
}
