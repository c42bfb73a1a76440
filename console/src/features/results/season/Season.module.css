.race {
  display: block;
}

.axes {
  fill: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}

.axes line {
  stroke: var(--color-border);
}

.line {
  fill: currentColor;
}

.line polyline {
  fill: none;
  stroke: currentColor;
  stroke-linejoin: round;
  stroke-opacity: 0.65;
  stroke-width: 2.5;
}

.line:is(:hover, [data-focused]) polyline {
  stroke-opacity: 1;
  stroke-width: 5;
}

.lineLabel {
  overflow: hidden;
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
  line-height: 20px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.scroller {
  overflow-x: auto;
}

.grid {
  width: 100%;
  border-spacing: 0;
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.grid :is(th, td) {
  padding: 4px 2px;
}

.grid tbody :is(th, td) {
  border-top: 1px solid var(--color-border);
}

.player {
  position: sticky;
  left: 0;
  width: 220px;
  min-width: min(220px, 38vw);
  background: var(--color-card);
  text-align: left;
}

.player button {
  width: 100%;
  min-height: 44px;
}

.player button:hover,
.round:hover {
  color: var(--color-accent);
}

.round,
.result {
  display: grid;
  min-width: 48px;
  max-width: 72px;
  min-height: 44px;
  align-content: center;
  margin: auto;
  border-radius: var(--mantine-radius-sm);
  color: inherit;
  line-height: 1.25;
  text-decoration: none;
  white-space: nowrap;
}

.round {
  letter-spacing: 0;
  text-transform: none;
}

.round span,
.result :not(b),
.absent {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
}

.result {
  background: var(--color-raised);
}

.result:is([data-position='2'], [data-position='3']) {
  background: var(--color-accent-tint);
}

.result[data-position='1'] {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.result[data-position='1'] span {
  color: inherit;
}

/* On a phone, the name needs the avatar's room. */
@media (max-width: 47.99em) {
  .player [aria-hidden] {
    display: none;
  }
}
