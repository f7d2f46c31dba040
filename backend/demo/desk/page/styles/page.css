:root {
  color-scheme: light dark;
  --bar: light-dark(#b84a08, #3d1c08);
  --primary: light-dark(#b84a08, #ff9552);
  --on-primary: light-dark(#fff, #2a1200);
  --wash: light-dark(#feeee4, #38220f);
  --page: light-dark(#f0f0f0, #121212);
  --card: light-dark(#fff, #1e1e1e);
  --hairline: light-dark(#d9d8d9, #3a3a3a);
  --outline: light-dark(#8c8c8c, #7a7a7a);
  --muted: light-dark(#f0f0f0, #2e2e2e);
  --text: light-dark(#212121, #f2f2f2);
  --soft: light-dark(#626262, #b0b0b0);
  --error: light-dark(#c62828, #ff8a80);
  --good: light-dark(#1b6b3f, #8fdcae);
  --bezel: light-dark(#1c1d20, #45474d);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}
h1,
h2 {
  font-size: 17px;
}
h3 {
  font-size: 15px;
}
small,
p {
  color: var(--soft);
}
small {
  font-size: 13px;
}
b,
time {
  color: var(--text);
}
ul,
ol {
  padding: 0;
  list-style: none;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 15px;
  min-height: 52px;
  padding: 4px 25px;
  background: var(--bar);
}
.bar * {
  color: #fff;
}
.bar p {
  flex: 1 1 300px;
}
.bar a {
  padding: 11px 0;
  font-weight: 600;
  outline-color: #fff;
}
.stopped {
  padding: 10px 25px;
  background: var(--error);
  color: var(--card);
}

main {
  display: grid;
  grid-template-columns: auto repeat(2, minmax(0, 440px));
  justify-content: center;
  align-items: start;
  gap: 15px 20px;
  padding: 20px;
}
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 15px;
}

.phone {
  position: sticky;
  top: 20px;
  grid-row: 1 / 3;
  overflow: hidden;
  width: 410px;
  max-width: 100%;
  height: clamp(560px, 100vh - 92px, 864px);
  border: 10px solid var(--bezel);
  border-radius: 32px;
  background: var(--page);
  box-shadow: 0 15px 35px -10px #0006;
}
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.phone .banner {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  padding: 10px 15px;
  border: 0;
  border-radius: 15px;
  background: var(--card);
  box-shadow: 0 5px 20px #0007;
  font-weight: 400;
  text-align: left;
}

@media (prefers-reduced-motion: no-preference) {
  .banner {
    animation: drop 0.25s ease-out;
  }
  @keyframes drop {
    from {
      translate: 0 -120%;
    }
  }
}

@media (width < 1200px) {
  main {
    grid-template-columns: auto minmax(0, 440px);
  }
}

@media (width < 800px) {
  main {
    grid-template-columns: minmax(0, 410px);
    padding: 10px;
  }
  .phone {
    position: relative;
    top: 0;
  }
}
