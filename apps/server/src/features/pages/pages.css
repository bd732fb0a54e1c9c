/* pageAssets.ts prepends the fonts and the colour variables. */
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 640px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 8px 16px 16px;
  background: var(--background);
  color: var(--text);
  font:
    400 1rem/1.5 'IBM Plex Sans',
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  flex: 1;
  gap: 24px;
  align-content: start;
}
h1 {
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.25;
}
h2 {
  font-size: 1.125rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
header a,
footer a {
  display: inline-flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
}
header a {
  color: var(--text);
  font-size: 1.125rem;
  font-weight: 600;
  text-decoration: none;
}
footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
}
footer,
dt,
.secondary {
  color: var(--secondaryText);
  font-size: 0.875rem;
}
dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}
.tab,
.stamp {
  color: var(--primary);
  font:
    500 0.8125rem/1.4 'IBM Plex Mono',
    monospace;
}
.tab {
  width: fit-content;
  padding: 6px 32px 6px 16px;
  border-top-left-radius: 6px;
  background: var(--primaryContainer);
  clip-path: polygon(0 0, calc(100% - 18px) 0, 100% 100%, 0 100%);
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.sheet,
.introduction,
form {
  display: grid;
  gap: 12px;
}
.sheet,
.notice {
  padding: 16px;
  border-radius: 6px;
  background: var(--surface);
}
.tab + .sheet {
  border-top-left-radius: 0;
}
.notice {
  background: var(--cautionContainer);
  color: var(--cautionText);
}
.notice a {
  color: inherit;
}
.error {
  color: var(--dangerText);
  font-size: 0.875rem;
}
.multiline {
  white-space: pre-line;
}
.identity {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
}
.identity > div {
  flex: 1 1 180px;
}
.identity img {
  border-radius: 6px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.button {
  display: flex;
  flex: 1 1 132px;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px;
  border: 0;
  border-radius: 6px;
  background: var(--primary);
  color: var(--onPrimary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.button small {
  font-weight: 400;
}
.button.tonal {
  background: var(--primaryContainer);
  color: var(--primary);
}
.button.danger {
  background: var(--danger);
  color: var(--onDanger);
}
.field {
  width: 100%;
  min-height: 52px;
  margin-top: 4px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  background: none;
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}
.field[aria-invalid='true'] {
  border: 2px solid var(--dangerText);
}
.consent {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
}
.consent input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--primary);
}
