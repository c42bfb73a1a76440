.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.5rem, 1fr));
  gap: 7px;
  margin-top: 6px;
}

.tile {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  width: 100%;
  height: 100%;
  min-height: 50px;
  padding: 4px 4px 4px 8px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-card);
  -webkit-tap-highlight-color: transparent;
}

.tile:active {
  border-color: var(--color-accent-border);
  background: var(--color-accent-tint);
}

.tile[data-out] {
  border-style: dashed;
  background: none;
  color: var(--color-text-secondary);
}

.lines {
  min-width: 0;
}

.name {
  composes: two-lines from global;
  font-size: 0.9375rem;
  font-weight: 700;
  line-height: 1.15;
}

/* The end of a long name may be all that tells two players apart. */
.cell[data-long-name] {
  grid-column: span 2;
}

.detail {
  color: var(--color-text-secondary);
  font-size: 0.6875rem;
  font-weight: 500;
  line-height: 1.25;
}

.mark {
  position: absolute;
  top: 2px;
  right: 5px;
}

/* A large field's tables cost no layout or paint until they are scrolled to. */
.group:nth-child(n + 6) {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 240px;
  overflow-clip-margin: 4px;
}
