.page {
  container: page / inline-size;
}

.columns {
  display: grid;
  grid-template-areas: 'prompts' 'side' 'stats' 'main';
  grid-template-columns: minmax(0, 1fr);
  column-gap: 16px;
}

.stats {
  display: grid;
  grid-area: stats;
  grid-template-columns: repeat(2, 1fr);
  gap: 10px;
}

.columns .stats {
  margin-bottom: 16px;
}

.prompts {
  grid-area: prompts;
}

.prompts > * {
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
    grid-template-areas: 'stats side' 'prompts side' 'main side';
    grid-template-columns: minmax(0, 1fr) 372px;
    grid-template-rows: auto auto 1fr;
  }

  .side {
    margin-bottom: 0;
  }
}
