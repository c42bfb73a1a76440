/* Every size on the display is in em, and 1em is a 160th of the width of a 16:9 screen. */
.frame {
  --surface: color-mix(in srgb, var(--color-on-dark) 6%, transparent);
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: 4.6em 6.4em 4.4em;
  overflow: hidden;
  color: var(--color-text);
  color-scheme: dark;
  background: radial-gradient(
    ellipse 75% 95% at 50% 42%,
    color-mix(in srgb, var(--color-table-center) 62%, var(--color-background)),
    color-mix(in srgb, var(--color-table-edge) 40%, var(--color-background)) 48%,
    var(--color-background)
  );
  font-size: min(100vw / 160, 100dvh / 90);
  line-height: 1.15;
}

.frame[data-idle] {
  cursor: none;
}

.frame :where(h1, h2, h3, p, ol, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4em;
}

.titles {
  min-width: 0;
}

.titles > * {
  overflow: hidden;
  line-height: 1.25;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.titles h1 {
  font-size: 4.2em;
  font-weight: 800;
}

.titles p {
  color: var(--color-text-secondary);
  font-size: 2.4em;
}

/* The wordmark and the controls share one cell and fade into each other. */
.corner {
  display: grid;
  flex: none;
  place-items: center end;
}

.corner > * {
  grid-area: 1 / 1;
  transition: opacity 400ms;
}

.wordmark {
  font-size: 3.2em;
  pointer-events: none;
}

.wordmark:not(:only-child) {
  opacity: 0;
}

.frame[data-idle] .corner:not(:has(:focus-visible)) > * {
  opacity: 0;
}

.frame[data-idle] .corner:not(:has(:focus-visible)) > .wordmark {
  opacity: 1;
}

.frame .connection {
  position: absolute;
  top: 0;
  left: 50%;
  display: flex;
  align-items: center;
  gap: 0.4em;
  padding: 0.35em 1em 0.45em;
  border-radius: 0 0 0.7em 0.7em;
  color: var(--color-on-primary);
  background: var(--color-warning);
  font-size: 2.3em;
  font-weight: 700;
  white-space: nowrap;
  translate: -50%;
}

.message,
.skeleton {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
}

.message {
  gap: 0.5em;
  font-size: 3.4em;
  text-align: center;
}

.message h2 {
  font-size: 2.4em;
  font-weight: 800;
}

.message p {
  color: var(--color-text-secondary);
}

.skeleton {
  justify-content: flex-end;
  gap: 5em;
}

.skeleton > * {
  width: 80em;
  height: 13.6em;
  border-radius: 2.4em;
  background: var(--surface);
}

.skeleton > :first-child {
  height: 28em;
}

.skeleton > :last-child {
  width: 100%;
}

@media (orientation: portrait) {
  .frame {
    padding-inline: 4em;
    font-size: min(100vw / 100, 100dvh / 170);
  }
}

/* On a touch screen, the first tap only reveals the controls. */
@media (hover: none) {
  .frame[data-idle] .corner {
    pointer-events: none;
  }
}

@media (prefers-reduced-motion: reduce) {
  .corner > * {
    transition: none;
  }
}
