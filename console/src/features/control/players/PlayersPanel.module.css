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
