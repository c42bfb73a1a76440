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

.step:nth-child(1) {
  --medal-color: var(--color-gold);
  --block-height: 28em;
}

.step:nth-child(2) {
  --medal-color: var(--color-silver);
  --block-height: 21em;
  order: -1;
}

.step:nth-child(3) {
  --medal-color: var(--color-bronze);
  --block-height: 16em;
}

.avatar {
  display: grid;
  place-items: center;
  width: 2.2em;
  height: 2.2em;
  margin: 0.15em 0 0.35em;
  border-radius: 50%;
  outline: 0.07em solid var(--medal-color);
  outline-offset: 0.08em;
  color: var(--color-on-primary);
  font-size: 6.4em;
  font-weight: 700;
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

.list {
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
