@font-face {
  font-family: Montserrat;
  font-weight: 400;
  src: url('/fonts/400Regular/Montserrat_400Regular.ttf');
}
@font-face {
  font-family: Montserrat;
  font-weight: 600;
  src: url('/fonts/600SemiBold/Montserrat_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#f4f7f5, #0d100c);
  --card: light-dark(#ffffff, #1c2018);
  --tint: light-dark(#ddf7f1, #302d20);
  --divider: light-dark(#e1ece8, #313327);
  --text: light-dark(#13211d, #fffdf2);
  --secondary: light-dark(#49635b, #dad2b9);
  --primary: light-dark(#0f766e, #d6c889);
  --error: light-dark(#b42318, #fda4af);
  --hero: light-dark(#134e4a, #302d20);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    14px/22px Montserrat,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
h1,
h2,
b {
  font-weight: 600;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 16px;
  line-height: 24px;
}
small {
  display: block;
  color: var(--secondary);
  font-size: 12px;
  line-height: 18px;
}
[role='alert'] {
  color: var(--error);
}

.console {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 32px;
  max-width: 1460px;
  margin: auto;
  padding: 24px;
}
main {
  flex: 1 1 420px;
  display: grid;
  gap: 16px;
}
header,
.actions,
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
header,
.actions {
  flex-wrap: wrap;
}
.grow {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
  align-items: start;
  gap: 16px;
}
.column {
  display: grid;
  gap: 16px;
}

.phone {
  box-sizing: content-box;
  display: grid;
  place-items: center;
  width: 390px;
  height: clamp(568px, 100vh - 68px, 844px);
  border: 10px solid light-dark(#13211d, #313327);
  border-radius: 32px;
  overflow: hidden;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
@media (min-width: 920px) {
  .phone {
    position: sticky;
    top: 24px;
  }
}

.card {
  display: grid;
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--card);
}
.card ul {
  max-height: 400px;
  padding: 0;
  overflow-y: auto;
}
.row {
  padding: 6px 0;
}
.row + .row {
  border-top: 1px solid var(--divider);
}
.figure {
  font-size: 24px;
  line-height: 34px;
}
.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 8px 40px;
  padding: 20px 20px 20px 40px;
  border-radius: 20px;
  background: var(--hero);
  color: #fff;
}

button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 36px;
  padding: 0 14px;
  border: 0;
  border-radius: 8px;
  background: var(--tint);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.row button {
  min-width: 88px;
}
:is(button:enabled, .button):hover {
  filter: brightness(0.95);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}

progress {
  display: block;
  width: 100%;
  height: 4px;
  margin: 4px 0;
  border: 0;
  border-radius: 2px;
  overflow: hidden;
  appearance: none;
  background: var(--divider);
}
::-webkit-progress-bar {
  background: var(--divider);
}
::-webkit-progress-value {
  background: var(--primary);
}
::-moz-progress-bar {
  background: var(--primary);
}
