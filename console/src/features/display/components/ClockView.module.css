.stage {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 4em;
  min-height: 0;
}

.clock {
  --phase-color: var(--color-primary);
  container-type: inline-size;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  padding-bottom: 1.5em;
  text-align: center;
}

.clock[data-break] {
  --phase-color: var(--color-success);
}

.clock[data-paused] {
  --phase-color: var(--color-paused);
}

.status {
  display: flex;
  align-items: center;
  gap: 0.7em;
  height: 1.5em;
  font-size: 4em;
  font-weight: 700;
}

.status h2 {
  color: var(--phase-color);
  font: inherit;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.status .paused {
  display: flex;
  align-items: center;
  gap: 0.2em;
  height: 100%;
  padding: 0 0.8em 0 0.55em;
  border-radius: 1em;
  color: var(--color-on-primary);
  background: var(--color-paused);
}

.countdown {
  width: min(88em, 100%);
}

.countdown p {
  display: flex;
  justify-content: center;
  font-size: min(30em, 32cqw);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.02em;
  line-height: 0.98;
}

.countdown p[data-hours] {
  font-size: min(28em, 23cqw);
}

.countdown[data-urgent] {
  --phase-color: var(--color-danger);
  color: var(--color-danger);
}

.track {
  height: 1.2em;
  margin-bottom: 1.6em;
  overflow: hidden;
  border-radius: 1em;
  background: var(--color-border);
}

.track > div {
  height: 100%;
  border-radius: inherit;
  background: var(--phase-color);
}

/* Long blinds shrink until they fit on one line with their ante. */
.blinds {
  font-size: min(11.5em, 120cqw / var(--character-count));
  font-weight: 700;
}

.blinds > * {
  white-space: nowrap;
}

.blinds small {
  color: var(--color-accent);
  font-size: 0.48em;
}

.note {
  font-size: min(7em, 5.4cqw);
  font-weight: 700;
  overflow-wrap: anywhere;
  text-wrap: balance;
}

.stage .seatChanges {
  width: 64em;
  border-color: var(--color-accent);
  box-shadow: 0 0 5em var(--color-accent-tint);
}

.largeRows {
  --row-size: 4.2em;
}

@media (orientation: portrait) {
  .stage {
    flex-direction: column;
    justify-content: center;
  }

  .clock {
    flex: none;
    width: 100%;
  }

  .stage .seatChanges {
    width: 100%;
  }
}
