:root {
  color-scheme: light dark;
  --background: #f5f6f5;
  --surface: #ffffff;
  --input-fill: #f1f1f1;
  --text: #101310;
  --text-muted: #5c635c;
  --primary: #62c268;
  --on-primary: #07230b;
  --primary-text: #1b7230;
  --primary-tint: #e6f5e7;
  --danger: #c22525;
  --warning: #7d5100;
  --warning-tint: #fff3d6;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --surface: #141414;
    --input-fill: #222222;
    --text: #ffffff;
    --text-muted: #a8aea8;
    --primary-text: #7ed684;
    --primary-tint: #15301a;
    --danger: #ff8a80;
    --warning: #ffd27a;
    --warning-tint: #33270b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 452px;
  margin: 0 auto;
  padding: 8vh 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 'Noto Sans',
    -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  margin-bottom: 24px;
  font-size: 1.25rem;
  font-weight: 700;
}
header svg {
  width: 36px;
}

main {
  display: grid;
  gap: 8px;
  padding: 32px 24px;
  border-radius: 24px;
  background: var(--surface);
  text-align: center;
}
h1 {
  font-size: 1.375rem;
  text-wrap: balance;
}
p {
  color: var(--text-muted);
}
main > p {
  text-wrap: balance;
}

.icon {
  width: 88px;
  height: 88px;
  margin: 0 auto 12px;
  padding: 24px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary-text);
}
.icon.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

form {
  display: grid;
  gap: 8px;
  text-align: left;
}
label {
  margin-top: 12px;
  font-size: 0.875rem;
  font-weight: 500;
}
input {
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 2px solid transparent;
  border-radius: 12px;
  background: var(--input-fill);
  color: inherit;
  font: inherit;
}
input:focus {
  border-color: var(--primary);
  outline: none;
}
input[aria-invalid] {
  border-color: var(--danger);
}
.field-message {
  font-size: 0.8125rem;
}
.field-message[role='alert'] {
  color: var(--danger);
}

.button {
  display: block;
  margin-top: 16px;
  padding: 15px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.6;
}

summary {
  padding: 11px 0;
  color: var(--primary-text);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}

/* A computer has no app to open. */
@media (hover: hover) and (pointer: fine) {
  .phone-only {
    display: none;
  }
}

/* On a short screen, the form gets the icon's space. */
@media (max-height: 640px) {
  body {
    padding-top: 16px;
  }
  main:has(> form) .icon {
    display: none;
  }
}
