.results {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 6em;
  min-height: 0;
}

.podium {
  display: flex;
  align-items: flex-end;
  gap: 1.6em;
}

.step {
  display: flex;
  flex-direction: column;
  align-items: center;
  width: 28em;
  text-align: center;
}

.step[data-position='1'] {
  --medal-color: var(--color-gold);
  --block-height: 28em;
}

.step[data-position='2'] {
  --medal-color: var(--color-silver);
  --block-height: 21em;
}

.podium .step:nth-child(2) {
  order: -1;
}

.step[data-position='3'] {
  --medal-color: var(--color-bronze);
  --block-height: 16em;
}

.avatar {
  margin: 0.15em 0 0.35em;
  outline: 0.07em solid var(--medal-color);
  outline-offset: 0.08em;
  font-size: 6.4em;
}

.name {
  font-size: 4.2em;
  font-weight: 800;
  overflow-wrap: anywhere;
}

.block {
  width: 100%;
  height: var(--block-height);
  margin-top: 1.6em;
  padding-top: 2.4em;
  border-top: 0.5em solid var(--medal-color);
  border-radius: 2.4em 2.4em 0 0;
  background: linear-gradient(color-mix(in srgb, var(--medal-color) 28%, transparent), transparent);
}

.block > :first-child {
  font-size: 6.4em;
  font-weight: 800;
}

.block > :last-child {
  font-size: 3.2em;
  font-weight: 600;
}

.winners {
  display: grid;
  justify-items: center;
  max-width: 88em;
}

.winners h2 {
  margin-bottom: 0.6em;
  color: var(--color-gold);
  font-size: 4.8em;
  font-weight: 700;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.winners ul {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 4em 1em;
}

.winners ul[data-dense] {
  font-size: 0.6em;
}

.points {
  color: var(--color-accent);
  font-size: 3.6em;
  font-weight: 600;
}

.list {
  flex: none;
  width: 54em;
}

@media (orientation: portrait) {
  .results {
    flex-direction: column;
  }

  .list {
    width: 100%;
  }
}
