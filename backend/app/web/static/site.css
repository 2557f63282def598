/* The values follow LOOK.md. base.html overrides the four brand colors. */

@font-face {
  font-family: Outfit;
  font-weight: 100 900;
  font-display: swap;
  src: url(outfit-latin.woff2) format('woff2');
}

:root {
  color-scheme: light dark;
  --brand: #0e7466;
  --on-brand: #fff;
  --light-accent: #0e7466;
  --dark-accent: #5cc9b7;
  --accent: var(--light-accent);
  --on-accent: #fff;
  --background: #f7f6f2;
  --surface: #fff;
  --surface-variant: #efede7;
  --text: #12161c;
  --muted-text: #59626f;
  --line: #e4e3de;
  --error: #b0271f;
  --error-container: #fae3e0;
}

@media (prefers-color-scheme: dark) {
  :root {
    --accent: var(--dark-accent);
    --on-accent: #12161c;
    --background: #0f1217;
    --surface: #1a1f27;
    --surface-variant: #252b35;
    --text: #f2f1ed;
    --muted-text: #a6aeba;
    --line: #2e3540;
    --error: #f5a39c;
    --error-container: #451b18;
  }
}

/* Elements */

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 480px;
  margin: 0 auto;
  padding: 8px 20px 32px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.47 Outfit,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1 {
  margin-top: 16px;
  font-size: 1.625rem;
  line-height: 1.23;
  letter-spacing: -0.3px;
}

h2 {
  margin-top: 8px;
  color: var(--muted-text);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 1px;
  text-transform: uppercase;
}

strong {
  font-weight: 600;
}

small {
  display: block;
  color: var(--muted-text);
  font-size: 0.8125rem;
  font-weight: 400;
  line-height: 1.38;
}

a {
  color: inherit;
  text-decoration: none;
}

summary {
  list-style: none;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

:is(a[href], button, summary):active {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a field with smaller text. */
  font-size: 1rem;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid='true'] {
  border-color: var(--error);
}

progress {
  display: block;
  width: 100%;
  height: 6px;
  overflow: hidden;
  appearance: none;
  border: 0;
  border-radius: 3px;
  background: var(--surface-variant);
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 3px;
  background: var(--accent);
}

progress::-moz-progress-bar {
  background: var(--accent);
}

dt {
  flex: none;
  color: var(--muted-text);
  font-weight: 400;
}

dd {
  flex: 1;
  text-align: end;
}

/* Layout */

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 9px 0;
  font-weight: 500;
}

.grow {
  flex: 1;
  min-width: 0;
}

.fixed {
  flex: none;
}

.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 2px rgb(18 22 28 / 6%);
}

.rows {
  padding-block: 0;
}

.rows > * + * {
  border-top: 1px solid var(--line);
}

/* Parts */

.muted {
  color: var(--muted-text);
}

.error {
  color: var(--error);
}

.action {
  color: var(--accent);
  font-weight: 600;
}

.title-row {
  display: flex;
  align-items: baseline;
  justify-content: flex-end;
  gap: 12px;
}

.title-row h1 {
  flex: 1;
}

.language-switch {
  flex: none;
  margin-bottom: -8px;
  line-height: 44px;
}

.logo {
  flex: none;
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: #fff;
  object-fit: contain;
}

.monogram {
  display: grid;
  place-items: center;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 17px;
  font-weight: 700;
}

.chevron {
  display: inline-block;
  flex: none;
  width: 9px;
  height: 9px;
  margin: 3px;
  border: solid var(--muted-text);
  border-width: 2px 2px 0 0;
  transform: rotate(45deg);
}

.chevron.down {
  transform: rotate(135deg);
}

.chevron.left {
  transform: rotate(225deg);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 4px 24px;
  border: 0;
  border-radius: 26px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  cursor: pointer;
}

.button.secondary {
  background: var(--surface-variant);
  color: var(--text);
}

.button.destructive,
.banner {
  background: var(--error-container);
  color: var(--error);
}

.banner {
  padding: 10px 16px;
  border-radius: 14px;
  font-weight: 500;
}

:popover-open {
  width: min(100% - 56px, 400px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: 24px;
  color: inherit;
}

:popover-open strong {
  font-size: 1.125rem;
}

::backdrop {
  background: rgb(0 0 0 / 45%);
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  color: var(--muted-text);
  font-size: 0.8125rem;
  font-weight: 500;
}

.field small:empty {
  display: none;
}

.contract-text {
  white-space: pre-wrap;
}

.signature-header {
  display: flex;
  align-items: center;
  margin-bottom: -8px;
}

.signature-header button {
  min-width: 44px;
  min-height: 44px;
  border: 0;
  background: none;
  font-family: inherit;
  cursor: pointer;
}

/* White in both color schemes, because the strokes are black. */
#signature-pad {
  width: 100%;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: #fff;
  touch-action: none;
}

.month {
  position: relative;
  display: flex;
  margin-bottom: -8px;
}

.month summary {
  width: fit-content;
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 44px;
}

.month nav {
  position: absolute;
  inset-inline-end: 0;
  display: flex;
}

.month nav a {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
}

.week {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 2px;
}

.week a {
  padding: 6px 0;
  border-radius: 14px;
  font-size: 1rem;
  font-weight: 600;
  text-align: center;
}

.week a:not([href]) {
  opacity: 0.45;
}

.chips {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 8px;
}

.chips.staff {
  grid-template-columns: repeat(2, 1fr);
  padding-bottom: 16px;
}

.chips > * {
  color: inherit;
  font: inherit;
  cursor: pointer;
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 4px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--surface);
  font-weight: 500;
  text-align: center;
}

a[aria-current='true'] {
  border-color: var(--text);
  background: var(--text);
  color: var(--background);
}

a[aria-current='true'] small {
  color: inherit;
}

.hero {
  padding: 12px 20px 20px;
  border-radius: 20px;
  background: linear-gradient(135deg, rgb(18 22 28 / 64%), #1c222c) var(--light-accent);
}

.hero > * {
  color: #b9c2cb;
}

.hero .display {
  color: #fff;
  font-size: 2.375rem;
  font-weight: 800;
  line-height: 1.3;
  letter-spacing: -0.8px;
}

.hero.cancelled .display {
  text-decoration: line-through;
}

.code {
  display: grid;
  justify-items: center;
  gap: 4px;
  text-align: center;
}

.code img {
  border-radius: 14px;
}

.code strong {
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: 2px;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 24px;
  text-align: center;
}

.whole-page {
  margin-top: 20vh;
}

.illustration {
  width: 120px;
  border-radius: 50%;
  background: var(--surface-variant);
  fill: var(--surface);
  stroke: var(--accent);
  stroke-width: 1.6;
  stroke-linecap: round;
  transform: rotate(-8deg);
}
