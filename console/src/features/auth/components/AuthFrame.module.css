.header {
  position: relative;
  overflow: hidden;
  padding: 24px;
  background: radial-gradient(circle at 15% 0%, var(--color-table-center), var(--color-table-edge));
  color: var(--color-on-dark);
}

.watermark {
  position: absolute;
  top: -14px;
  right: -44px;
  opacity: 0.12;
}
