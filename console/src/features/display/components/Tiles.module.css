.row {
  display: flex;
  gap: 2em;
}

.tile {
  composes: surface from './Surface.module.css';
  flex: 1 0 auto;
  padding: 2.1em 2.8em;
}

.label {
  color: var(--color-text-secondary);
  font-size: 2em;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
  white-space: nowrap;
}

.value {
  display: flex;
  flex-wrap: wrap;
  align-items: last baseline;
  column-gap: 0.22em;
  font-size: 5.4em;
  font-weight: 700;
}

.row[data-density='1'] .value {
  font-size: 4em;
}

.row[data-density='2'] .value {
  font-size: 3.3em;
}

.value > * {
  white-space: nowrap;
}

.value small {
  color: var(--color-text-secondary);
  font-size: 0.5em;
  line-height: 0.95;
  white-space: pre;
}

.tile[data-text] {
  flex: 1 1 30em;
  min-width: 16em;
}

.tile[data-text] .value {
  flex-wrap: nowrap;
}

.tile[data-text] .value > * {
  overflow: hidden;
  text-overflow: ellipsis;
}

.tile[data-text] .value span {
  flex: none;
  max-width: 100%;
}

.tile[data-text] .value small {
  line-height: inherit;
}

@media (orientation: portrait) {
  .row {
    flex-wrap: wrap;
    font-size: 1.4em;
  }

  .tile,
  .tile[data-text] {
    flex-basis: 40%;
  }

  .tile[data-text] .value {
    flex-wrap: wrap;
  }
}
