.calendar {
  display: grid;
  grid-template: 44px 24px repeat(6, 38px) / repeat(7, 38px);
  justify-content: center;
  padding-bottom: 8px;
}

.calendar header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
}

.calendar time {
  flex: 1;
  padding-left: 10px;
  font-family: Inter_600SemiBold;
  text-align: left;
}

.calendar time::first-letter {
  text-transform: uppercase;
}

.calendar small {
  color: var(--textMuted);
}

.calendar button {
  display: grid;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 50%;
}

.calendar button:disabled {
  opacity: 0.3;
  cursor: default;
}

.calendar button[aria-pressed="true"] {
  background: var(--accent);
  color: var(--onAccent);
  font-family: Inter_600SemiBold;
}

.timeColumns {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  padding: 4px 0 12px;
  font-size: 22px;
  font-variant-numeric: tabular-nums;
}

.timeColumns [role="listbox"] {
  height: 40px;
  padding: 80px 0;
  overflow-y: auto;
  mask-image: linear-gradient(transparent, black 40%, black 60%, transparent);
}

.timeColumns button {
  display: block;
  width: 72px;
  height: 40px;
  border-radius: 10px;
}

.timeColumns button[aria-selected="true"] {
  background: var(--accentSoft);
  color: var(--accent);
  font-family: Inter_600SemiBold;
}
