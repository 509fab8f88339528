:root {
  --chrome: #0e1a1c;
  --action: #0b6b6b;
  --accent: #7fdcd2;
  --ground: #edf1f2;
  --card: #ffffff;
  --line: #d5dddf;
  --muted: #4c5c60;
}

body {
  margin: 0;
  background: var(--ground);
  color: var(--chrome);
  font:
    15px/1.45 'IBM Plex Sans',
    sans-serif;
}

a {
  color: var(--action);
  font-weight: 600;
}

.hub-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 10px 24px;
  background: var(--chrome);
  color: var(--card);

  h1 {
    margin: 0;
    font-size: 20px;
  }
  span {
    color: var(--accent);
    font-weight: 400;
  }
  a {
    padding: 9px 16px;
    border-radius: 10px;
    background: var(--accent);
    color: var(--chrome);
    text-decoration: none;
  }
}

.hub-panels {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px 40px;
  padding: 8px 24px 24px;

  iframe {
    width: 390px;
    height: clamp(600px, 100vh - 170px, 844px);
    border: 10px solid var(--muted);
    border-radius: 36px;
    background: var(--card);
  }
}

.panel-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 48px;

  h2 {
    margin: 0;
    font-size: 17px;
  }
}

.switch {
  display: flex;
  align-items: center;
  gap: 6px;
  cursor: pointer;

  input {
    width: 20px;
    height: 20px;
    accent-color: var(--action);
  }
}

.inbox {
  flex: 0 1 400px;

  article {
    margin-bottom: 12px;
    padding: 14px 16px;
    border: 1px solid var(--line);
    border-radius: 14px;
    background: var(--card);
  }
  h3 {
    margin: 0 0 6px;
    color: var(--muted);
    font-size: 13px;
  }
  p {
    margin: 0;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }
}
