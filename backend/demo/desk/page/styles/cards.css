.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 15px;
  border: 1px solid var(--hairline);
  border-radius: 5px;
  background: var(--card);
}
.card > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
}

.steps {
  counter-reset: step;
}
.steps > li {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 2px 0 12px 38px;
  counter-increment: step;
}
.steps > li:last-child {
  padding-bottom: 2px;
}
.steps > li::before {
  content: counter(step);
  position: absolute;
  z-index: 1;
  display: grid;
  place-items: center;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: var(--muted);
  color: var(--soft);
  font-size: 13px;
  font-weight: 700;
}
.steps > li:not(:last-child)::after {
  content: '';
  position: absolute;
  inset: 26px auto 0 12px;
  width: 2px;
  background: var(--hairline);
}
.steps h3 {
  color: var(--soft);
  font-weight: 400;
}
.steps > .done::before {
  content: '✓';
  background: var(--good);
  color: var(--card);
}
.steps > li.done::after {
  background: var(--good);
}
.steps > [aria-current='step']::before {
  background: var(--primary);
  color: var(--on-primary);
}
.steps > [aria-current='step'] h3 {
  color: var(--text);
  font-weight: 700;
}

.optional {
  display: grid;
  gap: 5px;
  padding: 10px 15px;
  border-radius: 5px;
  background: var(--wash);
  overflow-wrap: anywhere;
}

.documents {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  color: var(--soft);
  font-size: 13px;
}
.documents img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: contain;
  border-radius: 5px;
  background: var(--muted);
}

.car {
  display: flex;
  align-items: center;
  gap: 15px;
}
.car img {
  width: 45%;
  border-radius: 5px;
}
.car > div {
  display: grid;
  justify-items: start;
  gap: 4px;
}
.switches > button[role='switch'] {
  justify-content: space-between;
  width: 100%;
  margin: 0;
}
summary {
  padding: 8px 0;
  cursor: pointer;
}
.readings {
  display: flex;
  gap: 20px;
}
.readings dt {
  color: var(--soft);
  font-size: 13px;
}
.readings dd,
time {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.feed {
  max-height: 230px;
  margin: 0 -15px -15px;
  overflow-y: auto;
}
.feed li {
  border-top: 1px solid var(--hairline);
}
.feed li > * {
  display: grid;
  width: 100%;
  padding: 8px 15px;
  border: 0;
  border-radius: 0;
  font-weight: 400;
  text-align: left;
  overflow-wrap: anywhere;
  outline-offset: -2px;
}
.feed .movement {
  grid-template-columns: 1fr auto;
}

.listing {
  display: grid;
  gap: 5px;
}
.listing li {
  display: grid;
  grid-template-columns: 230px 1fr;
  align-items: center;
  gap: 10px;
}

dialog {
  grid-template-rows: auto 1fr;
  width: 680px;
  height: 820px;
  margin: auto;
  padding: 0;
  border: 0;
  border-radius: 10px;
  background: var(--card);
  color: inherit;
}
dialog[open] {
  display: grid;
}
dialog::backdrop {
  background: #0009;
}
dialog form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 15px;
  padding: 15px;
  border-bottom: 1px solid var(--hairline);
  overflow-wrap: anywhere;
}
dialog form button {
  flex: none;
}
dialog iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
