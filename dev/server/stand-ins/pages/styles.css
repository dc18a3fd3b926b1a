:root {
  --ink: #111827;
  --muted: #4b5563;
  --line: #e5e7eb;
  --outline: #6b7280;
  --page: #f3f4f6;
  --accent: #1e3a5f;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    15px/1.45 system-ui,
    sans-serif;
}
header {
  background: var(--accent);
  color: white;
}
header > div,
main {
  margin: 0 auto;
  max-width: 1160px;
  padding: 20px 16px;
}
header p {
  opacity: 0.85;
}
main {
  align-items: start;
  display: grid;
  gap: 16px;
  grid-template-columns: repeat(auto-fit, minmax(min(440px, 100%), 1fr));
}
header > .narrow,
main.narrow {
  max-width: 460px;
}
h1 {
  font-size: 28px;
  letter-spacing: -0.02em;
  line-height: 1.25;
}
h2 {
  font-size: 17px;
}
section {
  background: white;
  border: 1px solid var(--line);
  border-radius: 14px;
  display: grid;
  gap: 12px;
  padding: 16px;
}
ul {
  list-style: none;
  padding: 0;
}
li {
  border-top: 1px solid var(--line);
  display: grid;
  gap: 6px;
  overflow-wrap: anywhere;
  padding: 12px 0;
}
li:last-child {
  padding-bottom: 0;
}
label {
  color: var(--muted);
  display: grid;
  font-size: 13px;
  font-weight: 600;
  gap: 4px;
}
input,
button,
.button {
  border: 1px solid var(--outline);
  border-radius: 10px;
  color: var(--ink);
  font: inherit;
  min-height: 44px;
  padding: 8px 14px;
}
input {
  font-size: 16px;
  font-weight: 400;
  min-width: 0;
  width: 100%;
}
input[aria-invalid='true'] {
  border-color: #b91c1c;
}
button,
.button {
  background: white;
  cursor: pointer;
  display: inline-grid;
  font-weight: 600;
  place-items: center;
  text-decoration: none;
}
button:hover,
button:active,
.button:active {
  filter: brightness(0.92);
}
button[aria-pressed='true'] {
  background: #dbeafe;
  border-color: var(--accent);
}
.primary {
  background: var(--accent);
  border-color: var(--accent);
  color: white;
}
.stack {
  display: grid;
  gap: 16px;
}
.columns {
  display: grid;
  gap: 10px;
  grid-template-columns: 1fr 1fr;
}
.row {
  align-items: end;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.grow {
  flex: 1;
}
.muted {
  color: var(--muted);
  font-size: 13px;
}
.message {
  white-space: pre-wrap;
}
.error {
  color: #b91c1c;
  font-size: 13px;
}
.badge {
  background: var(--page);
  border-radius: 99px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
  padding: 2px 10px;
}
.badge.open,
.badge.processing {
  background: #fef9c3;
  color: #854d0e;
}
.badge.paid {
  background: #dcfce7;
  color: #15803d;
}
.badge.declined {
  background: #fee2e2;
  color: #b91c1c;
}
