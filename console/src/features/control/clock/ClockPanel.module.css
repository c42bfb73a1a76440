.panel {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 32px;
}

.time {
  flex: 1 0 100%;
}

.countdown {
  font-size: min(72px, 22cqw);
  font-weight: 700;
  letter-spacing: 0.02em;
  line-height: 1;
}

.panel[data-state='paused'] .countdown,
.countdown[data-final-minute] {
  color: var(--color-warning);
}

.blinds {
  flex: 1 1 240px;
  min-width: 0;
}

.blindFigures {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 10px;
  font-size: min(32px, 9.4cqw);
  font-weight: 700;
  line-height: 1.2;
}

.entryWindows {
  display: flex;
  align-items: center;
  column-gap: 4px;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.controls {
  flex: 1 0 100%;
}

.adjustments {
  display: grid;
  grid-template-columns: repeat(4, auto) 44px;
  gap: 6px;
}

.adjustments > button {
  padding-inline: 0;
}

.adjustments :global(.mantine-Button-label) {
  gap: 3px;
}

@container page (max-width: 340px) {
  .adjustments :global(.mantine-Button-label) svg {
    display: none;
  }
}

@container page (min-width: 660px) {
  .time {
    flex: 0 0 auto;
    min-width: 250px;
  }

  .countdown {
    font-size: 88px;
  }

  .blindFigures {
    font-size: 40px;
  }
}

@container page (min-width: 960px) {
  .controls {
    flex: 0 0 339px;
  }
}
