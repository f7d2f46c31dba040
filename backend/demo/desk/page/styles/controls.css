button,
input,
select {
  min-width: 0;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
::placeholder {
  color: var(--soft);
}
button {
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  background: var(--wash);
}
button:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.5;
  cursor: progress;
}
button.primary {
  padding: 0 15px;
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions:empty {
  display: none;
}
.actions input {
  flex: 1;
}
.problem {
  flex-basis: 100%;
  color: var(--error);
}

button[role='switch'] {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: -10px 0;
  padding: 0;
  border: 0;
  background: none;
  font-weight: 400;
}
button[role='switch']::after {
  content: '';
  width: 38px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(circle, var(--card) 7.5px, transparent 8.5px) left / 22px no-repeat var(--outline);
}
button[role='switch'][aria-checked='true']::after {
  background-color: var(--primary);
  background-position: right;
}

.segments {
  display: flex;
  border-radius: 10px;
  background: var(--muted);
}
.segments label {
  position: relative;
  display: grid;
  flex: auto;
  place-items: center;
  min-height: 44px;
  padding: 0 8px;
  border: 2px solid transparent;
  border-radius: 10px;
  text-align: center;
}
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.segments label:has(:checked) {
  border-color: var(--primary);
  background: var(--wash);
}
.segments label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button.copyable {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  border: 0;
  background: var(--muted);
  white-space: nowrap;
}
.copyable code {
  font:
    14px ui-monospace,
    Menlo,
    Consolas,
    monospace;
}
.copyable small {
  color: var(--primary);
}

.pill {
  display: inline-block;
  padding: 3px 12px;
  border-radius: 14px;
  background: var(--muted);
}
.pill.live {
  background: var(--good);
  color: var(--card);
}
