.container {
  container: results / inline-size;
}

.rankHeader {
  width: 56px;
}

.container :is(.optional, .pointsHeader) {
  width: 96px;
  text-align: right;
}

.pointsButton {
  width: 100%;
  min-height: 44px;
  border-radius: var(--mantine-radius-sm);
  text-align: right;
  text-decoration: underline dotted var(--color-text-secondary);
  text-underline-offset: 4px;
}

.pointsButton:hover,
.pointsButton[data-adjusted] {
  color: var(--color-accent);
}

.wideDetail,
.narrowDetail {
  white-space: normal;
}

.narrowDetail {
  display: none;
}

@container results (max-width: 680px) {
  .optional,
  .wideDetail {
    display: none;
  }

  .narrowDetail {
    display: inline;
  }
}
