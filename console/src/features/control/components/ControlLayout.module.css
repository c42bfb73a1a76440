.page {
  container: page / inline-size;
}

.columns {
  display: grid;
  grid-template-areas: 'suggestion' 'side' 'stats' 'main';
  grid-template-columns: minmax(0, 1fr);
  column-gap: 16px;
}

.stats {
  display: grid;
  grid-area: stats;
  grid-template-columns: repeat(2, 1fr);
  gap: 10px;
  margin-bottom: 16px;
}

.suggestion {
  grid-area: suggestion;
  margin-bottom: 16px;
}

.main {
  display: flex;
  flex-direction: column;
  grid-area: main;
  gap: 16px;
}

.side {
  grid-area: side;
  margin-bottom: 16px;
}

@container page (min-width: 660px) {
  .stats {
    grid-template-columns: repeat(4, auto);
  }
}

@container page (min-width: 960px) {
  .columns {
    grid-template-areas: 'stats side' 'suggestion side' 'main side';
    grid-template-columns: minmax(0, 1fr) 372px;
    grid-template-rows: auto auto 1fr;
  }

  .side {
    margin-bottom: 0;
  }
}

/* On a phone, Undo stays within reach while the player list scrolls. */
@media (max-width: 47.99em) {
  .page {
    padding-bottom: 68px;
  }

  .page .undoButton {
    position: fixed;
    z-index: 90;
    inset: auto 12px 12px;
    height: 50px;
    border-color: var(--color-accent-border);
    box-shadow: 0 4px 20px var(--color-dark-overlay);
  }
}
