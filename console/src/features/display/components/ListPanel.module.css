.panel {
  composes: surface from './Surface.module.css';
  min-width: 0;
  padding: 2.2em 2.8em;
}

.panel header > :first-child {
  color: var(--color-accent);
  font-size: 3.2em;
  font-weight: 800;
}

.row {
  display: flex;
  align-items: baseline;
  gap: 0.5em;
  font-size: var(--row-size, 3.2em);
  font-weight: 600;
  line-height: 1.4;
  white-space: nowrap;
}

.number {
  min-width: 1.3em;
  color: var(--color-text-secondary);
  font-variant-numeric: tabular-nums;
}

.name {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}

.detail {
  color: var(--color-accent);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}
