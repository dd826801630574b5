#root {
  max-width: 1500px;
  margin: auto;
  padding: 24px 20px 88px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 14px;
  margin-bottom: 20px;
  & img {
    border-radius: 14px;
  }
  & hgroup {
    flex: 1 1 240px;
  }
  & label {
    flex: 0 1 380px;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

.column {
  display: grid;
  gap: 16px;
}

.panel {
  display: grid;
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--raised);
  border-radius: 24px;
  background: var(--card);
}

.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
  width: 100%;
  & label {
    flex: 1 1 140px;
  }
  &:empty {
    display: none;
  }
}

.list {
  max-height: 400px;
  padding: 0 2px;
  overflow-y: auto;
  list-style: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 10px 0;
  border-top: 1px solid var(--raised);
}

.row-text {
  flex: 1 1 100px;
  white-space: pre-line;
}

.toast {
  position: fixed;
  inset: auto 16px 20px;
  width: fit-content;
  margin: auto;
  padding: 12px 20px;
  border-radius: 24px;
  background: var(--text);
  color: var(--ground);
  font-weight: 600;
  &.error {
    background: var(--danger);
  }
}

.bank {
  max-width: 440px;
  margin: auto;
  padding: 32px 20px;
  & input,
  & button {
    min-height: 48px;
    font-size: 16px;
  }
  & .account {
    justify-content: space-between;
    width: 100%;
    min-height: 64px;
    padding: 0 20px;
  }
}

.message {
  width: 100%;
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--ground);
  white-space: pre-line;
}
