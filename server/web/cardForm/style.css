:root {
  color-scheme: light;
  --surface-card: #f5f4f2;
  --surface-control: #e9e7e4;
  --text-primary: #141316;
  --text-muted: #5b5a60;
  --accent-fill: #d41f6b;
  --accent-text: #b4155a;
  --danger-text: #b5330f;
}

:root[data-theme='dark'] {
  color-scheme: dark;
  --surface-card: #26262a;
  --surface-control: #36363b;
  --text-primary: #fff;
  --text-muted: #ababb3;
  --accent-text: #ff8ab8;
  --danger-text: #ff8f6b;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  overflow: hidden;
}

body {
  font:
    15px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  color: var(--text-primary);
  background: var(--surface-card);
  -webkit-tap-highlight-color: transparent;
}

form {
  position: relative;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

form > * {
  grid-column: 1 / -1;
}

#expiryField,
#cvcField {
  grid-column: auto;
}

.field {
  display: grid;
  align-content: start;
  gap: 6px;
}

label,
#brand {
  font-size: 13px;
  font-weight: 600;
  color: var(--text-muted);
}

#brand {
  position: absolute;
  top: 0;
  right: 0;
  color: var(--text-primary);
}

/* iOS zooms the page on focusing an input whose text is under 16px. */
input {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid transparent;
  border-radius: 12px;
  outline: none;
  font: inherit;
  font-size: 17px;
  font-variant-numeric: tabular-nums;
  color: inherit;
  background: var(--surface-control);
}

input::placeholder {
  color: var(--text-muted);
}

input:focus {
  border-color: var(--accent-text);
}

input[aria-invalid='true'] {
  border-color: var(--danger-text);
}

.error {
  display: flex;
  gap: 6px;
  font-size: 13px;
  color: var(--danger-text);
}

.error::before {
  content: '!';
  flex: none;
  width: 12px;
  height: 12px;
  margin-top: 2px;
  border: 1.5px solid;
  border-radius: 50%;
  font-size: 10px;
  font-weight: 700;
  line-height: 12px;
  text-align: center;
}

button {
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-weight: 600;
  color: var(--text-primary);
  background: var(--surface-control);
}

button:active,
button:disabled {
  opacity: 0.7;
}

#submitButton {
  margin-top: 4px;
  color: #fff;
  background: var(--accent-fill);
}

button:disabled .idle,
button:enabled .busy {
  display: none;
}

.note {
  font-size: 13px;
  color: var(--text-muted);
}

section {
  display: grid;
  gap: 12px;
}

h1 {
  font-size: 15px;
  font-weight: 600;
}

/* 250×400 is the smallest challenge window in EMV 3-D Secure. */
iframe {
  width: 100%;
  height: 400px;
  border: 0;
  border-radius: 12px;
  background: #fff;
}
