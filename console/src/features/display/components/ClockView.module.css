.stage {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 4em;
  min-height: 0;
}

.clock {
  --phase-color: var(--color-primary);
  --blinds-size: 11.5em;
  --chip-size: 6.4em;
  container-type: inline-size;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  max-height: 100%;
  padding-block: 1.6em 2em;
  text-align: center;
}

.clock:has(.chips, .notes) {
  --blinds-size: 9em;
}

.stage .clock[data-break] {
  --blinds-size: 4.8em;
  --chip-size: 10.5em;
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
  flex: none;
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
  display: contents;
}

/* The digits give up the height that the chips and the notes need. */
.digits {
  container-type: size;
  display: grid;
  flex: 0 1 29.4em;
  place-content: center;
  width: 100%;
  min-height: 12em;
}

.digits p {
  font-size: min(102cqh, 32cqw);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.02em;
  line-height: 0.98;
}

.digits p[data-hours] {
  font-size: min(95cqh, 23cqw);
}

.countdown[data-urgent] {
  --phase-color: var(--color-danger);
  color: var(--color-danger);
}

.track {
  flex: none;
  width: min(88em, 100%);
  height: 1.2em;
  margin-bottom: 1.6em;
  overflow: hidden;
  border-radius: 1em;
  background: var(--color-border);
}

.clock[data-break] .track {
  display: none;
}

.track > div {
  height: 100%;
  border-radius: inherit;
  background: var(--phase-color);
}

/* Long blinds shrink until they fit on one line with their ante. */
.blinds {
  font-size: min(var(--blinds-size), 120cqw / var(--character-count));
  font-weight: 700;
}

.blinds > * {
  white-space: nowrap;
}

.blinds small {
  color: var(--color-accent);
  font-size: 0.48em;
}

.clock[data-break] .blinds small {
  font-size: inherit;
}

.chips,
.chips > div {
  display: flex;
  align-items: center;
  gap: 0.14em;
}

.chips {
  margin-top: 0.16em;
  font-size: min(var(--chip-size), 76cqw / var(--chip-count));
}

.leaving {
  opacity: 0.55;
}

.clock .notes {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 1em;
  margin-top: 0.55em;
  color: var(--color-on-dark-secondary);
  font-size: 2.8em;
  font-weight: 500;
  overflow-wrap: anywhere;
}

.clock:not(:has(.chips)) .breakNote {
  width: 100%;
  font-size: 1.7em;
  font-weight: 700;
  text-wrap: balance;
}

.window {
  color: var(--color-accent);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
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
