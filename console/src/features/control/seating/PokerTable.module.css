.tables {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 16px 12px;
}

.table {
  width: 100%;
  max-width: 480px;
  margin-inline: auto;
  padding: 18px 34px 30px;
}

.surface {
  position: relative;
  display: grid;
  min-height: 192px;
  aspect-ratio: 1.9;
  width: 100%;
  place-content: center;
  border: 7px solid var(--color-table-rail);
  border-radius: 999px;
  background: radial-gradient(var(--color-table-center), var(--color-table-edge));
  background-color: var(--color-table-edge);
  color: var(--color-on-dark);
  text-align: center;
}

.tableName {
  font-weight: 700;
  line-height: 1.2;
}

.playerCount {
  color: var(--color-on-dark-secondary);
  font-size: 12px;
}

.seat {
  position: relative;
  display: grid;
  width: 44px;
  height: 44px;
  place-items: center;
  border-radius: 50%;
  user-select: none;
}

.surface .seat {
  position: absolute;
  translate: -50% -50%;
}

.seat[data-occupied] {
  cursor: grab;
}

.seat[data-occupied] > :first-child {
  box-shadow: 0 0 0 3px var(--color-card);
}

.seat[data-dragging] {
  opacity: 0.35;
}

.seat[aria-pressed='true'] > :first-child,
.seat[data-over] > :first-child {
  box-shadow: 0 0 0 4px var(--color-primary);
  scale: 1.1;
}

.emptySeat {
  display: grid;
  width: 30px;
  height: 30px;
  place-items: center;
  border: 1px dashed var(--color-text-secondary);
  border-radius: 50%;
  background: var(--color-card);
  color: var(--color-text-secondary);
  font-size: 12px;
  font-weight: 600;
}

.tables[data-moving] .emptySeat {
  border: 2px solid var(--color-accent);
  color: var(--color-accent);
}

.name {
  position: absolute;
  top: 35px;
  left: 50%;
  max-width: 70px;
  padding: 0 6px;
  overflow: hidden;
  border-radius: 999px;
  background: var(--color-table-rail);
  color: var(--color-on-dark);
  font-size: 12px;
  font-weight: 600;
  line-height: 18px;
  text-overflow: ellipsis;
  white-space: nowrap;
  translate: -50%;
}

.seat[aria-pressed='true'] .name {
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.unseatedPlayers {
  display: flex;
  flex-wrap: wrap;
  gap: 20px 36px;
  padding: 8px 16px 16px;
}

/* A large field's tables cost no layout or paint until they are scrolled to. */
.table:nth-child(n + 5) {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 192px;
  overflow-clip-margin: 8px;
}
