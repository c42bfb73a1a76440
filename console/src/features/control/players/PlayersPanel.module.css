/* Beside the seating, the list takes that column's height and scrolls within it. */
@container page (min-width: 960px) {
  .cell {
    contain: size;
    min-height: 480px;
  }

  .panel {
    position: sticky;
    top: 16px;
    display: flex;
    flex-direction: column;
    height: min(100%, 100dvh - 32px);
  }

  .scrollArea {
    margin-right: -12px;
    padding-right: 12px;
    overflow-y: auto;
    scrollbar-width: thin;
  }
}

/* A large field's rows cost no layout or paint until they are scrolled to. */
.scrollArea li:nth-child(n + 20) {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 54px;
  overflow-clip-margin: 4px;
}
