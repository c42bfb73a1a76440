.inner {
  justify-content: center;
}

.drawer {
  flex: 0 1 560px;
  height: auto;
  max-height: calc(100dvh - 72px);
  border: 1px solid var(--color-border);
  border-bottom: 0;
  border-radius: var(--mantine-radius-lg) var(--mantine-radius-lg) 0 0;
}

@media (prefers-reduced-motion: no-preference) {
  .drawer {
    animation: slide-in 140ms ease-out;
  }
}

@keyframes slide-in {
  from {
    translate: 0 40px;
  }
}

.header {
  gap: 6px;
  padding-block: 16px 12px;
}

.title {
  flex: 1;
  min-width: 0;
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.25;
}
