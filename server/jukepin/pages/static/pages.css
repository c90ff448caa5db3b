@font-face {
  font-family: Figtree;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/Figtree-Medium.woff2') format('woff2');
}

@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Figtree-SemiBold.woff2') format('woff2');
}

@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Figtree-Bold.woff2') format('woff2');
}

@font-face {
  font-family: Figtree;
  font-weight: 900;
  font-display: swap;
  src: url('fonts/Figtree-Black.woff2') format('woff2');
}

/* The palette repeats the app's theme (src/theme). */
:root {
  color-scheme: light dark;
  --background: #f1f3f7;
  --background-tint: #d9e3f8;
  --surface: #fff;
  --border: rgb(15 23 42 / 10%);
  --field-border: rgb(15 23 42 / 22%);
  --text: #101624;
  --text-secondary: #4f596b;
  --accent: #2559d6;
  --destructive: #c4321f;
  --accent-text: #2254cc;
  --accent-rgb: 34 84 204;
  --credit-rgb: 133 84 0;
  --credit-fill: #fbeed5;
  --success-rgb: 17 107 67;
  --danger-rgb: 179 48 31;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a0d14;
    --background-tint: #14213f;
    --surface: #151922;
    --border: rgb(255 255 255 / 10%);
    --field-border: rgb(255 255 255 / 14%);
    --text: #f2f4f8;
    --text-secondary: #a3abba;
    --accent: #2f68ee;
    --destructive: #cf3826;
    --accent-text: #7ba5ff;
    --accent-rgb: 123 165 255;
    --credit-rgb: 245 184 75;
    --credit-fill: rgb(245 184 75 / 12%);
    --success-rgb: 78 211 148;
    --danger-rgb: 255 133 119;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--background);
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}

body {
  background: linear-gradient(var(--background-tint), var(--background) 17rem) no-repeat;
  color: var(--text);
  font: 500 0.9375rem/1.45 Figtree, system-ui, sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 28rem;
  min-height: 100vh;
  min-height: 100dvh;
  margin: 0 auto;
  padding: clamp(20px, 12vh - 48px, 72px) 20px 8px;
}

h1 {
  font-size: clamp(1.625rem, 8.2vw, 2.125rem);
  font-weight: 900;
  letter-spacing: -0.025em;
  line-height: 1.12;
}

strong {
  color: var(--text);
  font-weight: 700;
}

a {
  color: var(--accent-text);
  font-weight: 700;
  text-decoration: none;
}

a:active {
  opacity: 0.6;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}

.lead {
  margin-top: 8px;
  color: var(--text-secondary);
}

.account {
  display: block;
}

.overline {
  margin-bottom: 6px;
  color: var(--accent-text);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 1.3px;
  text-transform: uppercase;
}

footer {
  display: flex;
  justify-content: center;
  gap: 8px;
  margin-top: auto;
}

footer a {
  padding: 13px 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

/* The outcome of a flow: an icon, a title and what to do next. */
.outcome {
  margin: auto 0;
  padding: 24px 0 56px;
  text-align: center;
  text-wrap: balance;
}

.outcome-icon {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  margin: 0 auto 24px;
  border: 1px solid rgb(var(--tone) / 30%);
  border-radius: 50%;
  background: var(--tone-fill, rgb(var(--tone) / 12%));
  color: rgb(var(--tone));
  font-size: 40px;
}

.document h2 {
  margin: 12px 0 10px;
  font-size: 1.1875rem;
  font-weight: 700;
}

.document section > p {
  color: var(--text-secondary);
}

.document section > p + p {
  margin-top: 10px;
}

.document section a {
  text-decoration: underline;
  text-underline-offset: 3px;
}
