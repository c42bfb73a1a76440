.view {
  position: fixed;
  z-index: 150;
  inset: 0;
  display: flex;
  flex-direction: column;
  container: page / inline-size;
  background: var(--color-background);
}

.clockBar {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--color-border);
}

/* Large blinds move below the countdown. */
.readout {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 10px;
  min-width: 0;
}

.countdown {
  font-size: clamp(28px, 11cqw, 44px);
  font-weight: 700;
  line-height: 1;
}

.clockBar[data-state='paused'] .countdown,
.countdown[data-final-minute] {
  color: var(--color-warning);
}

.level {
  flex: 1 1 min-content;
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.2;
}

.blinds {
  white-space: nowrap;
}

.levelLabel {
  color: var(--color-accent);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.ante {
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.tabs {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.tabList {
  flex: none;
  margin: 10px 16px 0;
}

.tabPanel {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 10px;
  padding: 10px 16px 16px;
  overflow-y: auto;
  overscroll-behavior: contain;
}

.tabPanel > * {
  flex: none;
}

.footer {
  display: grid;
  gap: 8px;
  padding: 10px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--color-border);
  background: var(--color-card);
}

.footerActions {
  display: flex;
  align-items: center;
  gap: 8px;
}

.footerActions > :first-child {
  flex: 1;
  min-width: 0;
}

/* In landscape, the footer is a column beside the tabs. */
@media (max-height: 30em) {
  .view {
    display: grid;
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) 340px;
  }

  .tabs {
    grid-area: 1 / 1 / 3 / 2;
    border-right: 1px solid var(--color-border);
  }

  .countdown {
    font-size: 36px;
  }

  .footer {
    align-content: end;
    overflow-y: auto;
    border-top: 0;
  }
}

/* Toasts and the queue's notices appear above the footer, so they never cover Undo. */
:global(:root):has(.view) {
  --queue-notices-bottom: 136px;
}

:global(:root):has(.view) :global(.mantine-Notifications-root[data-position='bottom-center']) {
  bottom: 136px;
}
