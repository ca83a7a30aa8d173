.page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 4vw;
  padding: 0 16px;
  background: var(--surfaceMuted);
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 44px);
  border: 10px solid #08090d;
  border-radius: 48px;
  background: var(--background);
  box-shadow: 0 20px 50px rgb(0 0 0 / 22%);
}

.panel {
  display: grid;
  align-content: start;
  gap: 10px;
  width: 420px;
  height: min(864px, 100vh - 24px);
  overflow-y: auto;
  font-size: 13px;
}

.panel h1 {
  margin: 6px 0 0;
  font:
    20px/26px Inter_700Bold,
    system-ui;
}

.panel p {
  margin: 0;
  color: var(--textMuted);
}

.panel p[role="alert"] {
  color: var(--danger);
}

:where(.panel) button {
  border: 0;
  border-radius: 999px;
  font:
    13px Inter_600SemiBold,
    system-ui;
  white-space: nowrap;
  cursor: pointer;
}

.section {
  position: relative;
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.section h2 {
  margin: 0;
  color: var(--textMuted);
  font:
    11px/16px Inter_600SemiBold,
    system-ui;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.section output {
  position: absolute;
  top: 12px;
  right: 14px;
  color: var(--textMuted);
  font-size: 11px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.buttons button {
  flex: auto;
  padding: 9px 10px;
  background: var(--accentSoft);
  color: var(--accent);
}

.buttons button:active {
  opacity: 0.6;
}

.choice {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.choice [role="radiogroup"] {
  display: flex;
  padding: 2px;
  border-radius: 999px;
  background: var(--surfaceMuted);
}

.choice button {
  padding: 4px 11px;
  background: none;
  color: var(--textMuted);
  font-size: 12px;
}

.choice button[aria-checked="true"] {
  background: var(--surfaceRaised);
  color: var(--text);
  box-shadow: 0 1px 3px rgb(0 0 0 / 14%);
}

.switches {
  display: grid;
  grid-template-columns: 1fr 1fr;
}

.switches label {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 28px;
  cursor: pointer;
}

.switches input {
  width: 32px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, white 7px, transparent 8px) left / 20px no-repeat
    var(--inputBorder);
  appearance: none;
  cursor: inherit;
  transition: background 0.15s;
}

.switches input:checked {
  background-color: var(--accent);
  background-position: right;
}
