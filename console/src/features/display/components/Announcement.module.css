.announcement {
  container-type: inline-size;
  position: absolute;
  inset: 3.4em 5.6em auto;
  display: flex;
  align-items: center;
  gap: 2em;
  height: 10.2em;
  padding-inline: 3em 3.6em;
  border-radius: 2.4em;
  color: var(--color-on-primary);
  background: var(--color-primary);
  box-shadow: 0 0 6em var(--color-accent-border);
  animation: slide-in 500ms ease-out;
  pointer-events: none;
}

.announcement p {
  overflow: hidden;
  line-height: 1.3;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* A long title shrinks until it fits on one line. */
.title {
  flex: auto;
  font-size: clamp(2.6em, 165cqw / var(--character-count), 5.2em);
  font-weight: 800;
}

.detail {
  flex: none;
  max-width: 42%;
  font-size: 3.2em;
  font-weight: 600;
}

@keyframes slide-in {
  from {
    translate: 0 -14em;
  }
}

@media (orientation: portrait) {
  .announcement {
    inset-inline: 3em;
  }
}

@media (prefers-reduced-motion: reduce) {
  .announcement {
    animation: none;
  }
}
