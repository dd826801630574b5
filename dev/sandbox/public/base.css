:root {
  color-scheme: light dark;
  --ground: light-dark(#f5f7ff, #070913);
  --card: light-dark(#ffffff, #0e1324);
  --raised: light-dark(#e8ecff, #181f38);
  --outline: light-dark(#c5cbec, #333d63);
  --text: light-dark(#1e1b4b, #f1f5f9);
  --muted: light-dark(#585c7e, #9aa5bd);
  --brand: light-dark(#4f46e5, #a5b4fc);
  --on-brand: light-dark(#ffffff, #1e1b4b);
  --success: light-dark(#047857, #34d399);
  --danger: light-dark(#b91c1c, #f87171);
  --warning: light-dark(#92600a, #fbbf24);
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

body {
  background: var(--ground);
  color: var(--text);
  font:
    14px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 24px;
  font-weight: 800;
  letter-spacing: -0.02em;
}

h2 {
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

a {
  color: var(--brand);
}

label {
  display: grid;
  gap: 4px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
}

input,
select {
  width: 100%;
  height: 38px;
  padding: 0 10px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font:
    14px system-ui,
    sans-serif;
  text-overflow: ellipsis;
}

button,
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-height: 38px;
  padding: 0 12px;
  border: 0;
  border-radius: 19px;
  background: var(--raised);
  color: var(--brand);
  font:
    600 13px system-ui,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
  &:hover {
    filter: brightness(0.95);
  }
  &:disabled {
    opacity: 0.55;
    cursor: progress;
  }
  &.primary {
    background: var(--brand);
    color: var(--on-brand);
  }
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 1px;
}

.muted {
  color: var(--muted);
}

.badge {
  flex: none;
  padding: 2px 10px;
  border: 1px solid;
  border-radius: 12px;
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
  text-transform: capitalize;
  &.success {
    color: var(--success);
  }
  &.danger {
    color: var(--danger);
  }
  &.warning {
    color: var(--warning);
  }
}
