.picture {
  position: relative;
  width: 220px;
  height: 136px;
  margin-bottom: 12px;
}

.table {
  position: absolute;
  inset: 26px 0 0;
  border: 6px solid var(--color-table-rail);
  border-radius: 55px;
  background: radial-gradient(var(--color-table-center), var(--color-table-edge));
}

.card {
  position: absolute;
  top: 4px;
  left: 54px;
  display: grid;
  width: 66px;
  height: 90px;
  place-items: center;
  border-radius: 9px;
  background: var(--color-on-dark);
  box-shadow: 0 2px 10px var(--color-dark-overlay);
  rotate: -12deg;
}

.card + .card {
  left: 102px;
  rotate: 9deg;
}

.message {
  overflow-wrap: anywhere;
  text-wrap: balance;
}
