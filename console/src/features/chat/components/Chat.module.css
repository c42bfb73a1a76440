.panel {
  display: flex;
  flex-direction: column;
  height: calc(100dvh - var(--app-shell-header-offset, 0px) - 132px);
  min-height: 420px;
  overflow: hidden;
}

/* A reversed column starts at the bottom and keeps its position when older messages are added. */
.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 0 16px 16px;
  overflow-y: auto;
  outline-offset: -2px;
}

.row {
  display: flex;
  gap: 8px;
  margin-top: 4px;
}

.row[data-first] {
  margin-top: 14px;
}

.line {
  display: flex;
  align-items: center;
  gap: 4px;
}

.row[data-own] .line {
  flex-direction: row-reverse;
}

.bubble {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 10px;
  min-width: 0;
  max-width: 560px;
  padding: 9px 14px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-raised);
  line-height: 1.4;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.row[data-first]:not([data-own]) .bubble {
  border-top-left-radius: 4px;
}

.row[data-first][data-own] .bubble {
  border-top-right-radius: 4px;
}

.bubble[data-variant='own'] {
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.bubble[data-variant='failed'] {
  border-color: var(--color-danger);
}

.bubble[data-variant='deleted'] {
  border-style: dashed;
  background: none;
  color: var(--color-text-secondary);
  font-size: 0.875rem;
}

.time {
  margin-left: auto;
  font-size: 0.6875rem;
  font-weight: 500;
  opacity: 0.7;
}

@media (hover: hover) {
  .row:not(:hover, :focus-within) .action {
    opacity: 0;
  }
}

.composer {
  padding: 12px 16px;
  border-top: 1px solid var(--color-border);
}
