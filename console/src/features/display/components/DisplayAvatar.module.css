.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.2em;
  height: 2.2em;
  border-radius: 50%;
  color: var(--color-on-primary);
  font-weight: 700;
}
