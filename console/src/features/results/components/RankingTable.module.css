/* These tables hold hundreds of rows, so their cells are plain elements. */
.table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--mantine-font-size-sm);
  font-variant-numeric: tabular-nums;
  table-layout: fixed;
}

:where(.table) :is(th, td) {
  padding: 6px 4px;
  text-align: left;
}

.table td {
  height: 56px;
  border-top: 1px solid var(--color-border);
}

.rankHeader {
  width: 72px;
}

.count {
  width: 84px;
  text-align: right;
}

.points {
  width: 92px;
  text-align: right;
}

td.points {
  font-size: var(--mantine-font-size-md);
  font-weight: 700;
}

.rankCell,
.rankChange {
  display: flex;
  align-items: center;
}

.rankChange {
  margin-left: 4px;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
}

.rankChange[data-up] {
  color: var(--color-success);
}

.playerButton {
  display: block;
  width: 100%;
  min-height: 44px;
  border-radius: var(--mantine-radius-sm);
}

.playerButton:hover {
  color: var(--color-accent);
}

.recordLine {
  display: none;
}

/* On a phone, a line under the name replaces the record's columns. */
@media (max-width: 47.99em) {
  .record {
    display: none;
  }

  .recordLine {
    display: block;
  }

  .rankHeader,
  .count {
    width: 68px;
  }

  .points {
    width: 68px;
  }
}

/* The label is positioned on the row, because the number of visible columns depends on the width. */
.qualifierLine {
  position: relative;
}

.qualifierLine td {
  height: 32px;
  border-top: 0;
}

.qualifierLine span {
  position: absolute;
  inset: 0;
  border-top: 2px dashed var(--color-success);
  color: var(--color-success);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
  letter-spacing: 1px;
  line-height: 30px;
  text-align: center;
  text-transform: uppercase;
}
