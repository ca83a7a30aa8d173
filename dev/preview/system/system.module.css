.statusBar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.6) 0 calc(var(--inset-top) * 0.8);
  pointer-events: none;
}

.statusBar::before {
  content: attr(data-time);
  flex: 1;
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-size: min(15px, var(--inset-top) * 0.55);
}

.homeIndicator {
  position: fixed;
  bottom: calc(var(--inset-bottom) - 20px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

.toast {
  position: fixed;
  inset: auto 24px 110px;
  width: fit-content;
  margin: auto;
  padding: 10px 16px;
  border-radius: 20px;
  background: var(--text);
  color: var(--background);
  font-size: 13px;
  text-align: center;
  pointer-events: none;
}

.dialog {
  width: 296px;
  max-width: none;
  padding: 0;
  border: 0;
  border-radius: 18px;
  outline: 0;
  background: var(--surface);
  color: var(--text);
  text-align: center;
  pointer-events: auto;
}

.dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.dialog h2 {
  margin: 20px 18px 6px;
  font: 17px/22px Inter_600SemiBold;
}

.dialog p {
  margin: 0 18px 18px;
  color: var(--textSecondary);
  font-size: 13px;
  white-space: pre-line;
}

:where(.dialog) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.dialog footer {
  display: flex;
  border-top: 1px solid var(--border);
}

.dialog footer button {
  flex: 1;
  min-height: 46px;
  padding: 6px;
  color: var(--accent);
  font-size: 16px;
}

.dialog footer button:last-child {
  border-left: 1px solid var(--border);
  font-family: Inter_600SemiBold;
}

.dialog footer button[data-destructive="true"] {
  color: var(--danger);
}
