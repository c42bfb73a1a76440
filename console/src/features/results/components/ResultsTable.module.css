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
  composes: figure from '../../points/PointsFigure.module.css';
  width: 100%;
}

.pointsButton[data-adjusted] {
  color: var(--color-accent);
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

  .container .pointsHeader {
    width: 68px;
  }
}
