.panel {
  composes: surface from './Surface.module.css';
  flex: none;
  width: 60em;
  padding: 2.4em 3em 1em;
}

.panel header h2 {
  color: var(--color-accent);
  font-size: 2.1em;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.row {
  display: flex;
  align-items: center;
  gap: 0.35em;
  height: 2em;
  border-bottom: 1px solid var(--color-border);
  font-size: 3.5em;
  font-weight: 700;
  line-height: 1.3;
  white-space: nowrap;
}

.row:last-child {
  border-color: transparent;
}

.row[data-last-qualifier] {
  border-bottom: 0.08em dashed var(--color-success);
}

.rank {
  min-width: 1.3em;
  color: var(--color-text-secondary);
  font-variant-numeric: tabular-nums;
}

.avatar {
  margin-right: 0.2em;
  font-size: 0.66em;
}

.name {
  overflow: hidden;
  text-overflow: ellipsis;
}

.stillIn {
  flex: none;
  width: 0.3em;
  height: 0.3em;
  border-radius: 50%;
  background: var(--color-success);
}

.row small {
  font-size: 0.6em;
  font-weight: 600;
}

.gain {
  color: var(--color-success);
}

.tonight {
  margin-left: auto;
  color: var(--color-text-secondary);
  font-variant-numeric: tabular-nums;
}

.points {
  min-width: 3.3em;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

@media (orientation: portrait) {
  .panel {
    width: 100%;
  }
}
